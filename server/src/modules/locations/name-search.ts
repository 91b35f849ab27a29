import type { NameEntry, NameIndex } from './name-index.js';
import { type QueryTerm, scoreEntry } from './score-entry.js';
import { expandAbbreviation, isStopWord, listSingleEdits } from './search-terms.js';

const MIN_TYPO_TERM_LENGTH = 3;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MAX_TYPO_TERM_LENGTH = 24;
/** A mistyped word this short cannot be recognised, so a corrected query may leave it out. */
const MAX_OMISSIBLE_TERM_LENGTH = 3;
const MAX_SPACING_VARIANTS = 6;
const MIN_SPLIT_TERM_LENGTH = 6;
const SPACING_PENALTY = 0.5;

const SIMILARITY = { exact: 1, prefix: 0.75, typo: 0.4, typoPrefix: 0.25 };
/** Added to `SIMILARITY.prefix`, in proportion to the share of the word that was typed. */
const PREFIX_COMPLETION_WEIGHT = 0.15;

export interface Match<Item> {
  item: Item;
  score: number;
}

export interface NameQuery {
  terms: string[];
  /** Tolerates one typo in each term, or one missing or extra space in the query. */
  isCorrected: boolean;
}

/**
 * Returns the items whose name holds every term but the stop words, in no order. A term matches
 * whole, as a prefix or as an abbreviation.
 */
export function searchNames<Item>(
  index: NameIndex<Item>,
  { terms, isCorrected }: NameQuery,
): Match<Item>[] {
  if (!isCorrected) {
    return findMatches(index, terms, false);
  }
  const respacedMatches = listSpacingVariants(index, terms)
    .slice(0, MAX_SPACING_VARIANTS)
    .flatMap((variant) => findMatches(index, variant, false))
    .map(({ item, score }) => ({ item, score: score - SPACING_PENALTY }));
  const bestMatches = new Map<Item, Match<Item>>();
  for (const match of [...findMatches(index, terms, true), ...respacedMatches]) {
    if (match.score > (bestMatches.get(match.item)?.score ?? 0)) {
      bestMatches.set(match.item, match);
    }
  }
  return [...bestMatches.values()];
}

/** Returns the `limit` best matches in order, without sorting the thousands of a short prefix. */
export function selectBestMatches<Item>(matches: Match<Item>[], limit: number): Match<Item>[] {
  const bestMatches: Match<Item>[] = [];
  for (const match of matches) {
    if (bestMatches.length === limit && match.score <= bestMatches[limit - 1].score) {
      continue;
    }
    let position = bestMatches.length;
    while (position > 0 && bestMatches[position - 1].score < match.score) {
      position--;
    }
    bestMatches.splice(position, 0, match);
    if (bestMatches.length > limit) {
      bestMatches.pop();
    }
  }
  return bestMatches;
}

function findMatches<Item>(
  index: NameIndex<Item>,
  terms: string[],
  allowsTypo: boolean,
): Match<Item>[] {
  const hasOnlyStopWords = terms.every(isStopWord);
  const queryTerms = terms.map((term, position): QueryTerm => {
    const isLast = position === terms.length - 1;
    const isFiller = !hasOnlyStopWords && isStopWord(term);
    const isOmissible =
      allowsTypo && !isLast && !isNumber(term) && term.length <= MAX_OMISSIBLE_TERM_LENGTH;
    const isRequired = !isFiller && !isOmissible;
    // A final stop word may start a longer word ("gare de" precedes "gare denfert"), and a final
    // number a postcode. Elsewhere they match only themselves.
    const canBePrefix = isLast && !/^\d{1,2}$/.test(term);
    const isLiteral = (isFiller || isNumber(term)) && !canBePrefix;
    const typos = allowsTypo && !isLiteral ? matchTypos(index, term, isLast) : [];
    const completions = isLiteral ? [] : matchPrefix(index, term);
    const similarities = new Map([...typos, ...completions]);
    similarities.set(expandAbbreviation(term), SIMILARITY.exact);
    return { similarities, isRequired };
  });

  const matches: Match<Item>[] = [];
  for (const entry of findCandidates(index, queryTerms)) {
    const textScore = scoreEntry(entry, queryTerms);
    if (textScore > 0) {
      matches.push({ item: entry.item, score: textScore + entry.importance });
    }
  }
  return matches;
}

function isNumber(term: string): boolean {
  return /^\d+$/.test(term);
}

function matchPrefix<Item>(index: NameIndex<Item>, term: string): [string, number][] {
  return Array.from(index.atPrefix(term).keys(), (indexedTerm) => [
    indexedTerm,
    SIMILARITY.prefix + (PREFIX_COMPLETION_WEIGHT * term.length) / indexedTerm.length,
  ]);
}

/** Only the last term, which the rider is still typing, may be both mistyped and unfinished. */
function matchTypos<Item>(
  index: NameIndex<Item>,
  term: string,
  isLast: boolean,
): Map<string, number> {
  const similarities = new Map<string, number>();
  if (isNumber(term) || term.length < MIN_TYPO_TERM_LENGTH || term.length > MAX_TYPO_TERM_LENGTH) {
    return similarities;
  }
  for (const edit of listSingleEdits(term)) {
    if (isLast && term.length >= MIN_TYPO_PREFIX_LENGTH) {
      for (const indexedTerm of index.atPrefix(edit).keys()) {
        if (!similarities.has(indexedTerm)) {
          similarities.set(indexedTerm, SIMILARITY.typoPrefix);
        }
      }
    }
    if (index.has(edit)) {
      similarities.set(edit, SIMILARITY.typo);
    }
  }
  return similarities;
}

/** Returns the entries of the rarest required term: every match is among them. */
function findCandidates<Item>(
  index: NameIndex<Item>,
  queryTerms: QueryTerm[],
): Set<NameEntry<Item>> {
  const [rarestTerm] = queryTerms
    .filter(({ isRequired }) => isRequired)
    .map(({ similarities }) => {
      const entryLists = [...similarities.keys()].map((term) => index.get(term) ?? []);
      const entryCount = entryLists.reduce((count, entries) => count + entries.length, 0);
      return { entryLists, entryCount };
    })
    .sort((first, second) => first.entryCount - second.entryCount);
  const candidates = new Set<NameEntry<Item>>();
  for (const entries of rarestTerm?.entryLists ?? []) {
    for (const entry of entries) {
      candidates.add(entry);
    }
  }
  return candidates;
}

/** Returns the queries that one space more or one space less turns into indexed words. */
function listSpacingVariants<Item>(index: NameIndex<Item>, terms: string[]): string[][] {
  const isIndexed = (term: string): boolean => index.has(expandAbbreviation(term));
  const variants: string[][] = [];
  for (const [position, term] of terms.entries()) {
    const previousTerms = terms.slice(0, position);
    const [nextTerm, ...laterTerms] = terms.slice(position + 1);
    if (nextTerm !== undefined && isIndexed(term + nextTerm)) {
      variants.push([...previousTerms, term + nextTerm, ...laterTerms]);
    }
    if (term.length < MIN_SPLIT_TERM_LENGTH) {
      continue;
    }
    for (let length = 1; length < term.length; length++) {
      // The space is either missing, or replaced by the character at `length`.
      const splits = [length, length + 1].map((start) => [
        term.slice(0, length),
        term.slice(start),
      ]);
      const halves = splits.find((split) => split.every(isIndexed));
      if (halves) {
        variants.push([...previousTerms, ...halves, ...terms.slice(position + 1)]);
      }
    }
  }
  return variants;
}
