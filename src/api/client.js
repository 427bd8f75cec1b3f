import { SECOND_MS } from '@yau-lok/domain';
import { create as createAxios } from 'axios';
import * as v from 'valibot';

const TIMEOUT_MS = 8 * SECOND_MS;
const MAX_CLOCK_SAMPLE_LATENCY_MS = 3 * SECOND_MS;

/** `onServerTime(serverTimeMs)` receives the time in the Date header of each valid response. */
export function createApiClient({ apiUrl, onServerTime }) {
  const http = createAxios({ baseURL: apiUrl, timeout: TIMEOUT_MS });

  /** Rejects a body that does not match `schema`, such as a Wi-Fi login page. */
  async function fetchResource(path, schema, signal) {
    const requestedAtMs = Date.now();
    const { data, headers } = await http.get(path, { signal });
    const resource = v.parse(schema, data);
    // A slow response, or one that waited while the app was suspended, carries a past time.
    const isPrompt = Date.now() - requestedAtMs <= MAX_CLOCK_SAMPLE_LATENCY_MS;
    const serverTimeMs = Date.parse(headers.date);
    if (isPrompt && !Number.isNaN(serverTimeMs)) onServerTime(serverTimeMs);
    return resource;
  }

  return { fetchResource, postResource: http.post };
}
