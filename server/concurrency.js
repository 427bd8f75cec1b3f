/**
 * Wraps `runTask` so that only one run is in progress at a time. Calls made during a run share
 * the next one, so each caller gets the result of a run that started after its call.
 */
export function coalesceCalls(runTask) {
  let lastRun = null;
  let queuedRun = null;

  return function requestRun() {
    queuedRun ??= Promise.allSettled([lastRun]).then(() => {
      queuedRun = null;
      return runTask();
    });
    lastRun = queuedRun;
    return queuedRun;
  };
}

/**
 * Returns `enqueueTask(key, runTask)`, which runs the tasks of one key in sequence. A failure also
 * rejects the tasks queued behind it, so that timeouts do not add up.
 */
export function createKeyedQueue() {
  const lastTaskByKey = new Map();

  return async function enqueueTask(key, runTask) {
    const task = (lastTaskByKey.get(key) ?? Promise.resolve()).then(runTask);
    lastTaskByKey.set(key, task);
    try {
      return await task;
    } finally {
      if (lastTaskByKey.get(key) === task) lastTaskByKey.delete(key);
    }
  };
}

/**
 * Calls `runTask`, which must not reject, at each multiple of `intervalMs` on the system clock, so
 * that all server processes run it together. Runs never overlap. Returns an async stop function.
 */
export function startPeriodicTask(runTask, intervalMs, { runsImmediately = false } = {}) {
  let timer;
  let currentRun;

  function startRun() {
    currentRun = runTask().then(scheduleRun);
  }

  function scheduleRun() {
    timer = setTimeout(startRun, intervalMs - (Date.now() % intervalMs));
  }

  if (runsImmediately) startRun();
  else scheduleRun();

  return async function stopPeriodicTask() {
    await currentRun;
    clearTimeout(timer);
  };
}
