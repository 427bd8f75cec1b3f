import { test } from './fixtures.js';
import { openScene, SCENES } from './scenes/index.js';

for (const scene of SCENES) {
  test(scene.name, async ({ launchApp }, { project }) => {
    const { page } = await openScene(launchApp, scene);
    const variantName = project.name.replace('screenshots-', '');
    await page.screenshot({
      path: `screenshots/${variantName}/${scene.name}.png`,
      animations: 'disabled',
    });
  });
}
