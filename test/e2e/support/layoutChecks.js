const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"], [role="link"]';
// The stop list repeats each map marker as a full-size control, and markers may lie off screen.
const OUTSIDE_MAP_SELECTOR = ':not([data-testid="map"] *)';

/** Returns the label and size of each visible control that is smaller than 44 by 44. */
export function listSmallTargets(page) {
  return page
    .locator(`:is(${CONTROL_SELECTOR})${OUTSIDE_MAP_SELECTOR}:not([aria-hidden="true"] *):visible`)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (control) => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`
          ),
      MIN_TARGET_SIZE
    );
}

/** Returns each visible text that is truncated, or that an ancestor which cannot scroll cuts off. */
export function listClippedTexts(page) {
  return page.locator(`[dir="auto"]${OUTSIDE_MAP_SELECTOR}:visible`).evaluateAll((texts) => {
    const TOLERANCE = 1;

    function isClipped(text, overflowProperty, startEdge, endEdge) {
      const bounds = text.getBoundingClientRect();
      for (let ancestor = text.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const overflow = getComputedStyle(ancestor)[overflowProperty];
        if (overflow === 'auto' || overflow === 'scroll') return false;
        if (overflow === 'visible' && ancestor !== document.body) continue;
        const limits = ancestor.getBoundingClientRect();
        if (bounds[startEdge] < limits[startEdge] - TOLERANCE) return true;
        if (bounds[endEdge] > limits[endEdge] + TOLERANCE) return true;
      }
      return false;
    }

    return texts
      .filter(
        (text) =>
          text.scrollWidth > text.clientWidth + TOLERANCE ||
          isClipped(text, 'overflowX', 'left', 'right') ||
          isClipped(text, 'overflowY', 'top', 'bottom')
      )
      .map((text) => text.textContent);
  });
}
