const CHINESE_SUFFIX = 'Zh';

/** Moves a row's fields such as `nameZh` to `translations['zh-Hant'].name`, omitting empty ones. */
export function nestTranslations(row) {
  const record = {};
  const translations = {};
  for (const [field, value] of Object.entries(row)) {
    if (!field.endsWith(CHINESE_SUFFIX)) {
      record[field] = value;
    } else if (value !== '') {
      translations['zh-Hant'] ??= {};
      translations['zh-Hant'][field.slice(0, -CHINESE_SUFFIX.length)] = value;
    }
  }
  return { ...record, translations };
}
