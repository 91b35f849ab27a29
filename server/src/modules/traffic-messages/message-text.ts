import type { transit_realtime as GtfsRealtime } from 'gtfs-realtime-bindings';
import { compile } from 'html-to-text';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const MAX_DERIVED_TITLE_LENGTH = 100;
/** A control room's filing code, such as "TR/T2/Coupe/2BX ARTS-GARE". */
const INTERNAL_CODE_PATTERN = /^\W*[A-Z]{2,}\/[^\s/]+\/\S/;
const FIRST_SENTENCE_PATTERN = /^.*?(?<=\p{Ll}{4}|\d)[.!?](?=\s*\p{Lu}|$)|^.*/u;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...HEADING_TAGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

function toPlainText(html: string): string {
  return convertHtml(html)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}

/** Returns the French translation, else the one with no language, else the first. */
function readFrenchText(text: GtfsRealtime.ITranslatedString | null | undefined): string {
  const translations = text?.translation ?? [];
  const translation =
    translations.find(({ language }) => /^fr/i.test(language ?? '')) ??
    translations.find(({ language }) => !language) ??
    translations.at(0);
  return toPlainText(translation?.text ?? '');
}

function deriveTitle(body: string): string {
  const sentence = FIRST_SENTENCE_PATTERN.exec(body)?.[0] ?? '';
  if (sentence.length <= MAX_DERIVED_TITLE_LENGTH) {
    return sentence;
  }
  return `${sentence.slice(0, MAX_DERIVED_TITLE_LENGTH).replace(/\s+\S*$/, '')}…`;
}

/** The first sentence of the body stands in for a header that is missing or not meant for riders. */
export function readAlertText(alert: GtfsRealtime.IAlert): { title: string; body: string } {
  const header = readFrenchText(alert.headerText).replace(/\s+/g, ' ');
  const body = readFrenchText(alert.descriptionText);
  const isHeaderReadable = header !== '' && !INTERNAL_CODE_PATTERN.test(header);
  return { title: isHeaderReadable || body === '' ? header : deriveTitle(body), body };
}
