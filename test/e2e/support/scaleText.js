// The value of MAX_SCALED_FONT_SIZE in src/styles/tokens.js, which Node cannot import.
const MAX_SCALED_FONT_SIZE = 44;
// The value of MAX_FONT_SCALE in src/components/TripBar/BarText.js.
const MAX_TRIP_BAR_SCALE = 1.3;
// Text inside these limits its own scaling, and icons do not scale.
const FIXED_TEXT_SELECTOR = '[data-testid="tab-bar"], [data-testid="map"]';

/** A browser has no system text size, so this scales the page's text as a phone would. */
export function scaleText(page, textScale) {
  return page.addInitScript(
    ({ textScale, tripBarScale, maxFontSize, fixedTextSelector }) => {
      const rules = [];
      const scaledText = `:not(:is(${fixedTextSelector}) *):not([style*="MaterialDesignIcons"])`;
      for (let fontSize = 1; fontSize < maxFontSize; fontSize++) {
        const scaledSize = Math.min(fontSize * textScale, maxFontSize);
        rules.push(`[style*="font-size: ${fontSize}px"]${scaledText} {
          font-size: ${scaledSize}px !important;
          line-height: 1.35 !important;
        }`);
        rules.push(`[data-testid="trip-bar"] [style*="font-size: ${fontSize}px"]${scaledText} {
          font-size: ${fontSize * tripBarScale}px !important;
        }`);
      }
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(rules.join('\n'));
      document.adoptedStyleSheets.push(styleSheet);
    },
    {
      textScale,
      tripBarScale: Math.min(textScale, MAX_TRIP_BAR_SCALE),
      maxFontSize: MAX_SCALED_FONT_SIZE,
      fixedTextSelector: FIXED_TEXT_SELECTOR,
    }
  );
}
