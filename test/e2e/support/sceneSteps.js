/** Returns a scene that runs `steps` in order. A step takes the result of `launchApp`. */
export function createScene(name, options, steps) {
  return {
    name,
    options,
    async open(app) {
      for (const step of steps) await step(app);
    },
  };
}

/** Presses the first button whose name contains the translation of `key`. */
export function pressButton(key, values) {
  return ({ page, t }) =>
    page
      .getByRole('button', { name: t(key, values) })
      .first()
      .click();
}

export function waitForDialog({ page }) {
  return page.getByRole('dialog').waitFor();
}
