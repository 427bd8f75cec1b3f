import { scenes as arrivalScenes } from './arrivals.js';
import { scenes as campusScenes } from './campus.js';
import { scenes as reminderSetupScenes } from './reminderSetup.js';
import { scenes as reminderScenes } from './reminders.js';
import { scenes as routeScenes } from './routes.js';
import { scenes as searchScenes } from './search.js';

/**
 * Every screen and state, as { name, options, open }. `options` are those of `launchApp`, and
 * `open(app)` takes the steps to the state and waits until it is on screen.
 */
export const SCENES = [
  ...arrivalScenes,
  ...routeScenes,
  ...searchScenes,
  ...reminderSetupScenes,
  ...reminderScenes,
  ...campusScenes,
];

export async function openScene(launchApp, { options, open }) {
  const app = await launchApp(options);
  await open(app);
  // A phone has no pointer to leave a control in its hovered state.
  await app.page.mouse.move(0, 0);
  await app.page.evaluate(() => document.fonts.ready);
  return app;
}
