import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 40_000;

/** Polls the async `checkCondition` until it returns a truthy value. */
export async function waitUntil(checkCondition) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) throw new Error(`Not true in ${TIMEOUT_MS} ms: ${checkCondition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
