import { previewAdapters } from './adapters.js';
import { App } from '../../App.js';

// Browser tests start a server on a free port and store its address under "apiUrl".
const API_URL = sessionStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;

export function Preview() {
  return <App adapters={previewAdapters} apiUrl={API_URL} />;
}
