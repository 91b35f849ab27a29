import type { Mode } from '../networks/network-registry.js';
import type { Line } from '../timetables/timetable.js';
import { splitTerms } from './search-terms.js';

const MAX_LINE_COUNT = 5;

const MODES_BY_WORD = new Map<string, Mode[]>([
  ['metro', ['metro']],
  ['rer', ['rer']],
  ['transilien', ['transilien']],
  ['train', ['rer', 'transilien']],
  ['tram', ['tram']],
  ['tramway', ['tram']],
  ['bus', ['bus']],
]);
const LINE_WORDS = new Set(['ligne', 'line']);
const LETTER_BY_MODE: Partial<Record<Mode, string>> = { metro: 'm', tram: 't' };

interface LineEntry {
  line: Line;
  /** The normalised ways to write the line's short name. */
  keys: string[];
}

export function buildLineEntries(lines: Line[]): LineEntry[] {
  return lines.map((line) => {
    const key = createLineKey(splitTerms(line.shortName));
    return { line, keys: [key, ...listAliases(key, line.mode)] };
  });
}

/** Riders write metro 1 as "M1", and tram T2 as "tram 2". */
function listAliases(key: string, mode: Mode): string[] {
  const letter = LETTER_BY_MODE[mode];
  if (letter === undefined) {
    return [];
  }
  if (/^\d/.test(key)) {
    return [letter + key];
  }
  return new RegExp(`^${letter}\\d`).test(key) ? [key.slice(1)] : [];
}

function createLineKey(terms: string[]): string {
  return terms.join('').replace(/^0+(?=\d)/, '');
}

/** Finds lines by short name ("14", "ligne A", "RER B") or by mode ("tram"), exact names first. */
export function searchLines(entries: LineEntry[], terms: string[]): Line[] {
  const modes = terms.flatMap((term) => MODES_BY_WORD.get(term) ?? []);
  const nameTerms = terms.filter((term) => !MODES_BY_WORD.has(term) && !LINE_WORDS.has(term));
  const key = createLineKey(nameTerms);
  const candidates = entries
    .filter(({ keys }) => keys.some((name) => name.startsWith(key)))
    .filter(({ line }) => modes.length === 0 || modes.includes(line.mode));
  // A prefix of letters alone is more likely the start of a stop's name.
  const acceptsPrefix = nameTerms.length < terms.length || /\d/.test(key);

  const matches = [
    ...candidates.filter(({ keys }) => keys[0] === key),
    ...candidates.filter(({ keys }) => keys.includes(key)),
    ...(acceptsPrefix ? candidates : []),
  ];
  return [...new Set(matches)].slice(0, MAX_LINE_COUNT).map(({ line }) => line);
}
