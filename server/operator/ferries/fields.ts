import { compile } from 'html-to-text';
import { z } from 'zod';

import { WireDate } from '../wire';

const MAX_HTML_CHARACTERS = 20_000;
const MAX_HTML_DEPTH = 40;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'block' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'block' })),
  ],
});

/** Text or HTML as plain text, a line to a paragraph. */
export const PlainText = z.string().transform((html) =>
  htmlToText(html.slice(0, MAX_HTML_CHARACTERS))
    .split('\n')
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .filter(Boolean)
    .join('\n'),
);

export const Name = z
  .string()
  .trim()
  .regex(/^\P{Cc}{1,60}$/u);

export const Id = z.int32().positive();

/** Leaves out the operator's placeholders, which lie in the years 1 and 1900. */
export const RealDate = WireDate.pipe(z.date().min(new Date('2000-01-01')).max(new Date('2200-01-01')));

/** A field that a row is still worth having without. */
export function orNull<Field extends z.ZodType>(field: Field) {
  return field.nullable().catch(null);
}
