import axios from 'axios';
import * as v from 'valibot';

import { createApiClient } from './client';
import { NOW_MS } from '../../test/fixtures/time';

async function listClockSamples({ cacheControl = 'no-store', latencyMs = 0, data = '[]' } = {}) {
  jest.useFakeTimers({ now: NOW_MS });
  axios.defaults.adapter = async (config) => {
    const headers = { 'cache-control': cacheControl, date: new Date().toUTCString() };
    jest.advanceTimersByTime(latencyMs);
    return { status: 200, headers, config, data };
  };
  const samples = [];
  const api = createApiClient({ onServerTime: (timeMs) => samples.push(timeMs) });
  await Promise.allSettled([api.fetchResource('/alerts', v.array(v.unknown()))]);
  return samples;
}

describe('the server time', () => {
  test('comes from the Date header', async () => {
    expect(await listClockSamples()).toEqual([NOW_MS]);
  });

  test('is not read from a response that an HTTP cache may have stored', async () => {
    expect(await listClockSamples({ cacheControl: 'no-cache' })).toEqual([]);
  });

  test('is not read from a response that took over 3 s', async () => {
    expect(await listClockSamples({ latencyMs: 3001 })).toEqual([]);
  });

  test('is not read from a Wi-Fi login page', async () => {
    expect(await listClockSamples({ data: '<html>Log in</html>' })).toEqual([]);
  });
});
