import { scaleText } from './scaleText.js';
import { toStoredItems } from '../../fakes/storage.js';

const SAFE_AREA_INSETS_BY_WIDTH = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

function seedStorage(page, { storedValues, sessionValues }) {
  return page.addInitScript(
    ({ storedItems, sessionValues }) => {
      const isFirstLoad = window === window.top && sessionStorage.length === 0;
      if (!isFirstLoad) return;
      Object.assign(localStorage, storedItems);
      Object.assign(sessionStorage, sessionValues);
    },
    { storedItems: toStoredItems(storedValues), sessionValues }
  );
}

async function simulateFailure(page, apiUrl, failure) {
  const apiPattern = `${apiUrl}/**`;
  if (failure === 'serverError')
    await page.route(apiPattern, (route) => route.fulfill({ status: 503 }));
  if (failure === 'timeout') await page.route(apiPattern, () => {});
  if (failure === 'offline') {
    await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  }
}

/** Gives the page a phone's clock, storage, safe area, text size and connection. */
export async function preparePage(page, options) {
  const { apiUrl, nowMs, textScale, failure, storedValues = {}, sessionValues = {} } = options;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS_BY_WIDTH[page.viewportSize().width],
  });
  // A running preview would reload the page whenever a source file is saved.
  await page.routeWebSocket(/./, () => {});
  await page.clock.setFixedTime(nowMs);
  await seedStorage(page, { storedValues, sessionValues: { ...sessionValues, apiUrl } });
  await simulateFailure(page, apiUrl, failure);
  if (textScale !== 1) await scaleText(page, textScale);
}
