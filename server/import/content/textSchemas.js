import { z } from 'zod';

const MAX_LINE_LENGTH = 200;
const MAX_PARAGRAPH_LENGTH = 1000;
// On English Windows, Excel's plain CSV format writes "?" for each Chinese character.
const LOST_TEXT_PATTERN = /(?<![a-z?])\?\?/i;
const LOST_TEXT_MESSAGE = 'has lost its Chinese characters. Save the file as "CSV UTF-8".';

function createTextSchema(maxLength, normalizeWhitespace) {
  return z
    .string()
    .overwrite(normalizeWhitespace)
    .max(maxLength, `is longer than ${maxLength} characters`)
    .regex(/^[\P{Cc}\n\t]*$/u, 'contains a control character')
    .refine((text) => !LOST_TEXT_PATTERN.test(text), LOST_TEXT_MESSAGE);
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH, (text) => text.replace(/\s+/g, ' '));

export const paragraphSchema = createTextSchema(MAX_PARAGRAPH_LENGTH, (text) =>
  text.replace(/\r\n?/g, '\n')
);
