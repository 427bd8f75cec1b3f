import { AxiosError } from 'axios';

import network from '../../src/api/bundledNetwork.json';

const CACHEABLE_PATHS = ['/routes', '/stops', '/timetables', '/shuttles', '/links'];
const STATUS_BY_FAILURE = { notFound: 404, serverError: 503 };

/**
 * An in-memory API behind an axios adapter. `responses` maps a path to its body, and any other
 * path answers an empty list. Set `failure` to "timeout", "serverError", "notFound" or "loginPage"
 * to fail every request, or an entry of `failuresByPath` to fail one path.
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
    failuresByPath: {},
    requests: [],
    countRequests: (path) => server.requests.filter((request) => request.path === path).length,
    handleRequest,
  };

  async function handleRequest(config) {
    const { method, url: path, data: body } = config;
    server.requests.push({ method, path, body, timeMs: Date.now() });
    const requestFailure = server.failuresByPath[path] ?? server.failure;
    const headers = {
      'cache-control': CACHEABLE_PATHS.includes(path) ? 'no-cache' : 'no-store',
      date: new Date(Date.now() + clockOffsetMs).toUTCString(),
    };
    if (requestFailure === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
    const status = STATUS_BY_FAILURE[requestFailure];
    if (status) {
      const response = { status, headers };
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    const data =
      requestFailure === 'loginPage'
        ? '<html>Log in to Wi-Fi</html>'
        : JSON.stringify(server.responses[path] ?? []);
    return { status: 200, headers, config, data };
  }

  return server;
}
