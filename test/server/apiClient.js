import request from 'supertest';

/** Returns `api`, a supertest client for `url`, with shorthands for its commonest requests. */
export function createApiClient(url) {
  const api = request(url);

  async function getJson(path) {
    return (await api.get(path).expect(200)).body;
  }

  function sendReport(token, { lat, lon, reportedAtMs, heading, accuracyMeters }) {
    const fix = { lat, lon, bearing: heading, accuracy: accuracyMeters };
    return api.post('/vehicle-reports').query({ id: token, timestamp: reportedAtMs, ...fix });
  }

  return { api, getJson, sendReport };
}
