import type { NameEntry, NameIndex } from './name-index.js';
import { expandAbbreviation, isStopWord, listSingleEdits } from './search-terms.js';

const MIN_TYPO_TERM_LENGTH = 3;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MAX_TYPO_TERM_LENGTH = 24;
const MAX_SPACING_VARIANTS = 6;

const SIMILARITY = { exact: 1, prefix: 0.75, typo: 0.4, typoPrefix: 0.25 };
/** Added to `SIMILARITY.prefix`, in proportion to the share of the word that was typed. */
const PREFIX_COMPLETION_WEIGHT = 0.15;
const STOP_WORD_WEIGHT = 0.25;
const CONTEXT_FACTOR = 0.8;
const COVERAGE_WEIGHT = 0.3;
const FIRST_TERM_BONUS = 0.1;

export interface Match<Item> {
  item: Item;
  score: number;
}

interface QueryTerm {
  /** The indexed terms that this query term can stand for, with a similarity from 0 to 1. */
  similarities: Map<string, number>;
  isRequired: boolean;
}

/**
 * Returns the items whose name holds every term but the stop words, in no order. A term matches
 * whole, as a prefix or as an abbreviation. If nothing matches, each term may have one typo, or
 * the query one missing or extra space.
 */
export function searchNames<Item>(index: NameIndex<Item>, terms: string[]): Match<Item>[] {
  const matches = findMatches(index, terms, false);
  if (matches.length > 0) return matches;
  const spacingVariants = listSpacingVariants(index, terms).slice(0, MAX_SPACING_VARIANTS);
  const correctedMatches = [
    ...findMatches(index, terms, true),
    ...spacingVariants.flatMap((variant) => findMatches(index, variant, false)),
  ];
  return [...new Map(correctedMatches.map((match) => [match.item, match])).values()];
}

export function selectBestMatches<Item>(matches: Match<Item>[], limit: number): Match<Item>[] {
  return matches.sort((first, second) => second.score - first.score).slice(0, limit);
}

function findMatches<Item>(
  index: NameIndex<Item>,
  terms: string[],
  allowsTypo: boolean,
): Match<Item>[] {
  const hasOnlyStopWords = terms.every(isStopWord);
  const queryTerms = terms.map((term, position): QueryTerm => {
    const isRequired = hasOnlyStopWords || !isStopWord(term);
    // A final stop word may start a longer word ("gare de" precedes "gare denfert"), and a final
    // number a postcode. Elsewhere they match only themselves.
    const canBePrefix = position === terms.length - 1 && !/^\d{1,2}$/.test(term);
    const isLiteral = (!isRequired || isNumber(term)) && !canBePrefix;
    const similarities = isLiteral ? new Map<string, number>() : matchTerm(index, term, allowsTypo);
    return {
      similarities: similarities.set(expandAbbreviation(term), SIMILARITY.exact),
      isRequired,
    };
  });

  const matches: Match<Item>[] = [];
  for (const entry of findCandidates(index, queryTerms)) {
    const textScore = scoreEntry(entry, queryTerms);
    if (textScore > 0) matches.push({ item: entry.item, score: textScore + entry.importance });
  }
  return matches;
}

function isNumber(term: string): boolean {
  return /^\d+$/.test(term);
}

function matchTerm<Item>(
  index: NameIndex<Item>,
  term: string,
  allowsTypo: boolean,
): Map<string, number> {
  const similarities = allowsTypo ? matchTypos(index, term) : new Map<string, number>();
  for (const indexedTerm of index.atPrefix(term).keys()) {
    const completion = term.length / indexedTerm.length;
    similarities.set(indexedTerm, SIMILARITY.prefix + PREFIX_COMPLETION_WEIGHT * completion);
  }
  return similarities;
}

function matchTypos<Item>(index: NameIndex<Item>, term: string): Map<string, number> {
  const similarities = new Map<string, number>();
  if (isNumber(term) || term.length < MIN_TYPO_TERM_LENGTH || term.length > MAX_TYPO_TERM_LENGTH) {
    return similarities;
  }
  for (const edit of listSingleEdits(term)) {
    if (term.length >= MIN_TYPO_PREFIX_LENGTH) {
      for (const indexedTerm of index.atPrefix(edit).keys()) {
        if (!similarities.has(indexedTerm)) similarities.set(indexedTerm, SIMILARITY.typoPrefix);
      }
    }
    if (index.has(edit)) similarities.set(edit, SIMILARITY.typo);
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
  return new Set(rarestTerm?.entryLists.flat());
}

/** Returns 0 when the entry does not match. */
function scoreEntry<Item>(entry: NameEntry<Item>, queryTerms: QueryTerm[]): number {
  const matchedTerms: string[] = [];
  let similaritySum = 0;
  let weightSum = 0;
  for (const { similarities, isRequired } of queryTerms) {
    // Each name term answers one query term, so that "saint s" needs a second word in S.
    const remainingTerms = entry.nameTerms.filter(
      (term, position) => !matchedTerms.includes(term) || entry.nameTerms.indexOf(term) < position,
    );
    const nameMatch = findMostSimilar(remainingTerms, similarities);
    const contextMatch = findMostSimilar(entry.contextTerms, similarities);
    const similarity = Math.max(nameMatch.similarity, contextMatch.similarity * CONTEXT_FACTOR);
    if (similarity === 0 && isRequired) return 0;
    if (similarity > 0 && similarity === nameMatch.similarity) matchedTerms.push(nameMatch.term);
    const weight = isRequired ? 1 : STOP_WORD_WEIGHT;
    similaritySum += similarity * weight;
    weightSum += weight;
  }
  if (matchedTerms.length === 0) return 0;

  const matchedKeyTermCount = entry.keyTerms.filter((term) => matchedTerms.includes(term)).length;
  const coverage = matchedKeyTermCount / Math.max(entry.keyTerms.length, 1);
  const startsAlike = [entry.nameTerms[0], entry.keyTerms[0]].includes(matchedTerms[0]);
  return (
    similaritySum / weightSum + COVERAGE_WEIGHT * coverage + (startsAlike ? FIRST_TERM_BONUS : 0)
  );
}

function findMostSimilar(
  terms: string[],
  similarities: Map<string, number>,
): { term: string; similarity: number } {
  let best = { term: '', similarity: 0 };
  for (const term of terms) {
    const similarity = similarities.get(term) ?? 0;
    if (similarity > best.similarity) best = { term, similarity };
  }
  return best;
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
    for (let length = 1; length < term.length; length++) {
      const halves = [term.slice(0, length), term.slice(length)];
      if (halves.every(isIndexed)) {
        variants.push([...previousTerms, ...halves, ...terms.slice(position + 1)]);
      }
    }
  }
  return variants;
}
