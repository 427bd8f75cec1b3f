import { z } from 'zod';

const MAX_LINE_LENGTH = 200;
const MAX_PARAGRAPH_LENGTH = 1000;

function createTextSchema(maxLength, normalizeWhitespace) {
  return z
    .string()
    .overwrite(normalizeWhitespace)
    .max(maxLength, `is longer than ${maxLength} characters`)
    .regex(/^[\P{Cc}\n\t]*$/u, 'contains a control character');
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH, (text) => text.replace(/\s+/g, ' '));

export const paragraphSchema = createTextSchema(MAX_PARAGRAPH_LENGTH, (text) =>
  text.replace(/\r\n?/g, '\n')
);
