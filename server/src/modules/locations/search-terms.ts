import { toSlug } from '../../common/names.js';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['av', 'avenue'],
  ['ave', 'avenue'],
  ['bd', 'boulevard'],
  ['bld', 'boulevard'],
  ['bvd', 'boulevard'],
  ['pl', 'place'],
  ['pte', 'porte'],
  ['rte', 'route'],
  ['fg', 'faubourg'],
  ['fbg', 'faubourg'],
  ['gal', 'general'],
  ['mal', 'marechal'],
  ['dr', 'docteur'],
  ['3', 'trois'],
  ['4', 'quatre'],
  ['8', 'huit'],
  ['11', 'onze'],
]);

const STOP_WORDS = new Set('a au aux d de des du en et l la le les sur'.split(' '));

/** Splits text into lower-case terms with no accent, ligature or punctuation. */
export function splitTerms(text: string): string[] {
  return toSlug(text).split('-').filter(Boolean);
}

export function expandAbbreviation(term: string): string {
  return ABBREVIATIONS.get(term) ?? term;
}

export function isStopWord(term: string): boolean {
  return STOP_WORDS.has(term);
}

/** Returns every string that is one deletion, insertion, substitution or transposition away. */
export function listSingleEdits(term: string): Set<string> {
  const edits = new Set<string>();
  for (let position = 0; position < term.length; position++) {
    const head = term.slice(0, position);
    const character = term.charAt(position);
    const tail = term.slice(position + 1);
    edits.add(head + tail);
    edits.add(head + tail.charAt(0) + character + tail.slice(1));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      edits.add(head + letter + tail);
      edits.add(head + letter + character + tail);
    }
  }
  return edits;
}
