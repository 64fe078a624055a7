import { Parser } from 'htmlparser2';

/** Several screens of text. The rest of a longer alert is cut. */
const MAX_ALERT_CHARACTERS = 10_000;

const LINE_TAGS = new Set(['p', 'div', 'li', 'tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6']);
const HIDDEN_TAGS = new Set(['script', 'style']);

/** The words of a text that may hold HTML. Its line breaks are kept. */
export function plainText(markup: string): string {
  let text = '';
  let isHidden = false;
  const endLine = (tag: string): void => {
    text += LINE_TAGS.has(tag) && !text.endsWith('\n') ? '\n' : '';
  };

  new Parser({
    onopentagname: tag => {
      isHidden = HIDDEN_TAGS.has(tag);
      text += tag === 'br' ? '\n' : '';
      endLine(tag);
    },
    onclosetag: tag => {
      isHidden = false;
      text += tag === 'td' || tag === 'th' ? ' ' : '';
      endLine(tag);
    },
    ontext: words => {
      text += isHidden ? '' : words;
    },
  }).end(markup.slice(0, MAX_ALERT_CHARACTERS));

  return text
    .split('\n')
    .map(line => line.replace(/\s{2,}/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
