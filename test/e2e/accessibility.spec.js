import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures.js';
import { openScene, SCENES } from './scenes/index.js';
import { listClippedTexts, listSmallTargets } from './support/layoutChecks.js';

const VARIANTS = {
  'in dark Chinese': { colorScheme: 'dark', locale: 'zh-HK' },
  'in light English at 320 pt and 200% text': {
    textScale: 2,
    viewport: { width: 320, height: 568 },
  },
};

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`)
  );
}

for (const [variantName, variantOptions] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(variantOptions);

    for (const scene of SCENES) {
      test(`${scene.name} is accessible`, async ({ launchApp }) => {
        const { page } = await openScene(launchApp, scene);

        expect({
          axeViolations: await listAxeViolations(page),
          smallTargets: await listSmallTargets(page),
          clippedTexts: await listClippedTexts(page),
        }).toEqual({ axeViolations: [], smallTargets: [], clippedTexts: [] });
      });
    }
  });
}
