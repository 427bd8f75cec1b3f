import { jest } from '@jest/globals';
import { setImmediate as flushTasks } from 'node:timers/promises';

import { coalesceCalls, createKeyedQueue, startPeriodicTask } from './concurrency.js';

/** Returns `runTask`, whose runs stay pending until the test settles their entry in `runs`. */
function createManualTask() {
  const runs = [];
  const runTask = () => new Promise((resolve, reject) => runs.push({ resolve, reject }));
  return { runs, runTask };
}

describe('coalesceCalls', () => {
  test('answers all calls made during a run with one later run', async () => {
    const { runs, runTask } = createManualTask();
    const requestRun = coalesceCalls(runTask);
    requestRun();
    await flushTasks();

    const laterCalls = Promise.all([requestRun(), requestRun()]);
    runs[0].resolve('first');
    await flushTasks();
    runs[1].resolve('second');

    expect(await laterCalls).toEqual(['second', 'second']);
    expect(runs).toHaveLength(2);
  });

  test('runs again after a failure', async () => {
    const runTask = jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue('ok');
    const requestRun = coalesceCalls(runTask);

    await expect(requestRun()).rejects.toThrow('timeout');

    expect(await requestRun()).toBe('ok');
  });
});

describe('createKeyedQueue', () => {
  test('runs one task per key at a time', async () => {
    const { runs, runTask } = createManualTask();
    const enqueueTask = createKeyedQueue();

    for (const key of ['a', 'a', 'a', 'b']) enqueueTask(key, runTask);
    await flushTasks();

    expect(runs).toHaveLength(2);
  });

  test('rejects the tasks behind a failed one without running them', async () => {
    const runTask = jest.fn().mockRejectedValue(new Error('timeout'));
    const enqueueTask = createKeyedQueue();

    const results = await Promise.allSettled([
      enqueueTask('a', runTask),
      enqueueTask('a', runTask),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(runTask).toHaveBeenCalledTimes(1);
  });
});

describe('startPeriodicTask', () => {
  beforeEach(() => jest.useFakeTimers({ now: 500 }));
  afterEach(() => jest.useRealTimers());

  test('runs at multiples of the interval', async () => {
    const runTimesMs = [];
    startPeriodicTask(async () => runTimesMs.push(Date.now()), 2000);

    await jest.advanceTimersByTimeAsync(4000);

    expect(runTimesMs).toEqual([2000, 4000]);
  });

  test('does not run again when it is stopped during a run', async () => {
    const { runs, runTask } = createManualTask();
    const stopTask = startPeriodicTask(runTask, 2000, { runsImmediately: true });

    const stopping = stopTask();
    runs[0].resolve();
    await stopping;
    await jest.advanceTimersByTimeAsync(4000);

    expect(runs).toHaveLength(1);
  });
});
