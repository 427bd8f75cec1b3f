/** Returns a scene step that waits until the translation of `key` is visible. */
export function waitForText(key) {
  return ({ page, t }) => page.getByText(t(key)).filter({ visible: true }).first().waitFor();
}
