import { MINUTE_MS } from '@yau-lok/domain';

import { registerFleet } from './registerFleet.js';
import { startFleet } from './startFleet.js';
import { listUnique } from '../../server/collections.js';
import { campusNetwork } from '../../test/server/campus.js';
import { parseTime } from '../../test/server/liveScenario.js';
import { setUpTestServers } from '../../test/server/testServers.js';

const fixture = setUpTestServers();

test.each(['10:02', '03:15'])('at %s, every day route has estimates at once', async (time) => {
  const server = await fixture.startServer();
  server.clock.nowMs = parseTime(time);

  await startFleet({
    pool: fixture.database.pool,
    apiUrl: server.url,
    network: campusNetwork,
    nowMs: server.clock.nowMs,
    backlogMs: MINUTE_MS,
    seed: 1,
    runsAllHours: true,
  });

  await server.refresh();
  const arrivals = await server.getJson('/stops/hkust-north/arrivals');
  const estimatedArrivals = arrivals.filter((arrival) => arrival.estimatedAt !== null);
  expect(listUnique(estimatedArrivals.map((arrival) => arrival.routeId))).toEqual(
    expect.arrayContaining(['11', '11M', '12', '792M'])
  );
});

test('registering a fleet again revokes its earlier tokens', async () => {
  const vehicles = [{ vehicleId: '11M-1', routeId: '11M' }];
  const earlierTokens = await registerFleet(fixture.database.pool, vehicles);

  await registerFleet(fixture.database.pool, vehicles);

  const server = await fixture.startServer();
  expect((await server.sendReport(earlierTokens.get('11M-1'), {})).status).toBe(401);
});
