import { AxiosError } from 'axios';

import network from '../../src/api/bundledNetwork.json';

/**
 * An in-memory API behind an axios adapter. `responses` maps a path to its body, and any other
 * path answers an empty list. Set `failure` to "timeout", "serverError" or "loginPage" to fail
 * every request.
 */
export function createFakeServer({ responses = {}, failure = null, clockOffsetMs = 0 } = {}) {
  const server = {
    responses: {
      '/routes': network.routes,
      '/stops': network.stops,
      '/timetables': network.timetables,
      ...responses,
    },
    failure,
    requests: [],
    countRequests: (path) => server.requests.filter((request) => request.path === path).length,
    handleRequest,
  };

  async function handleRequest(config) {
    server.requests.push({
      method: config.method,
      path: config.url,
      body: config.data,
      timeMs: Date.now(),
    });
    const headers = { date: new Date(Date.now() + clockOffsetMs).toUTCString() };
    if (server.failure === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
    if (server.failure === 'serverError') {
      throw new AxiosError('Status 503', AxiosError.ERR_BAD_RESPONSE, config, null, {
        status: 503,
        headers,
      });
    }
    const data =
      server.failure === 'loginPage'
        ? '<html>Log in to Wi-Fi</html>'
        : JSON.stringify(server.responses[config.url] ?? []);
    return { status: 200, headers, config, data };
  }

  return server;
}
