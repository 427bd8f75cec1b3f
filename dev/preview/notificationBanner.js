import { SECOND_MS } from '@yau-lok/domain';

const VISIBLE_DURATION_MS = 8 * SECOND_MS;
const BANNER_CSS = `
  position: fixed; top: 8px; left: 50%; z-index: 10000; transform: translateX(-50%);
  display: grid; gap: 2px; width: min(374px, 100% - 16px); padding: 14px 18px;
  border: 0; border-radius: 22px; box-shadow: 0 8px 28px rgb(0 0 0 / 35%); cursor: pointer;
  background: #26292b; color: #fff; font: 15px/20px Figtree, sans-serif;
  text-align: left; white-space: pre-line;
`;

let banner = null;
let hideTimeout = null;

function createTextElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

export function hideBanner() {
  clearTimeout(hideTimeout);
  banner?.remove();
}

/**
 * Shows a notification above the app, as a phone does. Set "notificationBanner" to "off" in
 * sessionStorage to keep it out of a screenshot.
 */
export function showBanner({ title, body }, onTap) {
  if (sessionStorage.getItem('notificationBanner') === 'off') return;
  hideBanner();
  banner = document.createElement('button');
  banner.style.cssText = BANNER_CSS;
  banner.append(createTextElement('strong', title), createTextElement('span', body));
  banner.addEventListener('click', hideBanner);
  banner.addEventListener('click', onTap);
  document.body.append(banner);
  hideTimeout = setTimeout(hideBanner, VISIBLE_DURATION_MS);
}
