import { compile } from 'html-to-text';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convert = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...['img', 'iframe', 'hr'].map((selector) => ({ selector, format: 'skip' })),
    ...[...HEADINGS, 'ul', 'ol', 'li', 'td', 'blockquote'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

/** HTML as text, with a line for each paragraph, heading and list item. */
export function plainText(html: string): string {
  return convert(html)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}
