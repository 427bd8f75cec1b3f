import { loadRuntime } from '../runtime';

/** Call this at module scope: the system can start the app for a location update, without React. */
export function registerLocationTask(adapters) {
  adapters.location.defineTask(async (fixes) => {
    const { reminders } = await loadRuntime(adapters);
    await reminders.handleFixes(fixes);
  });
}
