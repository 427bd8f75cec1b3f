import { reminderStateAtom } from '../state/trip';

/**
 * Applies `transition` at once and resolves to whether its result reached storage. It stays in
 * memory either way, so an alert that was given is not given again.
 */
export function applyTransition(store, transition) {
  return store.set(reminderStateAtom, transition(store.get(reminderStateAtom)));
}

/** Like applyTransition, but rolls back and rejects if the result did not reach storage. */
export async function commitTransition(store, transition) {
  const previousState = store.get(reminderStateAtom);
  if (await applyTransition(store, transition)) return;
  await store.set(reminderStateAtom, previousState);
  throw new Error('Failed to store the reminder state');
}
