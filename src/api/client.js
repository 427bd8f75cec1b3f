import { SECOND_MS } from '@yau-lok/domain';
import { create as createAxios } from 'axios';
import * as v from 'valibot';

const TIMEOUT_MS = 8 * SECOND_MS;
const MAX_CLOCK_SAMPLE_LATENCY_MS = 3 * SECOND_MS;

// After a 304, the phone's HTTP cache can return the Date that it stored. A slow response, or one
// that waited while the app was suspended, also carries a past time.
function isDateCurrent(headers, latencyMs) {
  return headers['cache-control']?.includes('no-store') && latencyMs <= MAX_CLOCK_SAMPLE_LATENCY_MS;
}

/** `onServerTime(serverTimeMs)` receives the Date header of each valid and current response. */
export function createApiClient({ apiUrl, onServerTime }) {
  // React Native stores and sends cookies unless `withCredentials` is false.
  const http = createAxios({ baseURL: apiUrl, timeout: TIMEOUT_MS, withCredentials: false });

  /** Rejects a body that does not match `schema`, such as a Wi-Fi login page. */
  async function fetchResource(path, schema, signal) {
    const requestedAtMs = Date.now();
    const { data, headers } = await http.get(path, { signal });
    const resource = v.parse(schema, data);
    const serverTimeMs = Date.parse(headers.date);
    if (serverTimeMs && isDateCurrent(headers, Date.now() - requestedAtMs)) {
      onServerTime(serverTimeMs);
    }
    return resource;
  }

  return { fetchResource, postResource: http.post };
}
