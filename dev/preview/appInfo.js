import manifest from '../../package.json';

// The server accepts diagnostics only from a phone's platform.
export const appInfo = { platform: 'ios', version: manifest.version };
