import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';

/** Returns the app's `t`, so that one scene finds its controls in both languages. */
export function createTranslator(language) {
  const directory = `src/locales/${language}`;
  const translation = Object.fromEntries(
    readdirSync(directory)
      .filter((name) => name.endsWith('.json'))
      .map((name) => [name.slice(0, -5), JSON.parse(readFileSync(`${directory}/${name}`, 'utf8'))])
  );
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}
