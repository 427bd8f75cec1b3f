import { z } from 'zod';

import { createEnumSchema, rejectValue } from '../schemaHelpers.js';

const MAX_INTEGER = 2 ** 31 - 1;
// Arrivals look back one service date, so a trip must end before 48:00:00.
const TIME_PATTERN = /^([0-3]?\d|4[0-7]):[0-5]\d(:[0-5]\d)?$/;
const DATE_MESSAGE = 'is not a date in the format YYYYMMDD';

function parseSeconds(time) {
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  return (hours * 60 + minutes) * 60 + seconds;
}

// The app looks up Chinese by script, so zh-HK and zh-TW become zh-Hant.
function normalizeLanguage(languageTag) {
  const { language, script } = new Intl.Locale(languageTag).maximize();
  return language === 'zh' ? `zh-${script}` : languageTag;
}

function normalizeTimeZone(timeZone) {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

// Intl validates an identifier only by throwing.
function createIntlSchema(normalizeValue, message) {
  return z.string().transform((value, context) => {
    try {
      return normalizeValue(value);
    } catch {
      return rejectValue(context, message);
    }
  });
}

function createNumberSchema(min, max) {
  return z.coerce.number(`is not a number from ${min} to ${max}`).min(min).max(max);
}

function createIntegerSchema(min) {
  return z
    .string()
    .refine(
      (value) => /^\d+$/.test(value) && Number(value) >= min && Number(value) <= MAX_INTEGER,
      {
        error: `is not an integer from ${min} to ${MAX_INTEGER}`,
      }
    )
    .transform(Number);
}

export const fields = {
  id: z.string().max(255, 'is longer than 255 characters'),
  text: z.string(),
  flag: createEnumSchema(['0', '1']).transform((value) => value === '1'),
  latitude: createNumberSchema(-90, 90),
  longitude: createNumberSchema(-180, 180),
  nonNegativeNumber: createNumberSchema(0, MAX_INTEGER),
  nonNegativeInteger: createIntegerSchema(0),
  positiveInteger: createIntegerSchema(1),
  url: z.url({ protocol: /^https?$/, error: 'is not an http or https URL' }),
  language: createIntlSchema(normalizeLanguage, 'is not a language tag such as zh-Hant'),
  timeZone: createIntlSchema(normalizeTimeZone, 'is not a time zone such as Asia/Hong_Kong'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'is not a currency code such as HKD'),
  color: z
    .string()
    .regex(/^[\da-f]{6}$/i, 'is not a colour of six hexadecimal digits')
    .transform((value) => `#${value.toUpperCase()}`),
  time: z
    .string()
    .regex(TIME_PATTERN, 'is not a time from 00:00:00 to 47:59:59')
    .transform(parseSeconds),
  date: z
    .string()
    .transform((value) => value.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
    .pipe(z.iso.date({ error: DATE_MESSAGE, abort: true }).regex(/^[1-9]/, DATE_MESSAGE)),
};
