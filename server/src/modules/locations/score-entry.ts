import type { NameEntry } from './name-index.js';

const OPTIONAL_TERM_WEIGHT = 0.25;
const CONTEXT_FACTOR = 0.8;
const COVERAGE_WEIGHT = 0.3;
const FIRST_TERM_BONUS = 0.1;

export interface QueryTerm {
  /** The indexed terms that this query term can stand for, with a similarity from 0 to 1. */
  similarities: Map<string, number>;
  isRequired: boolean;
}

/**
 * Returns the mean similarity of the query terms, plus bonuses for covering the name and for
 * starting like it, or 0 if the entry does not match. It allocates nothing: a short prefix has
 * thousands of candidates.
 */
export function scoreEntry<Item>(entry: NameEntry<Item>, queryTerms: QueryTerm[]): number {
  // Each name term answers one query term, so that "saint s" needs a second word in S.
  let matchedMask = 0;
  let firstPosition = -1;
  let similaritySum = 0;
  let weightSum = 0;
  for (const { similarities, isRequired } of queryTerms) {
    const position = findMostSimilarPosition(entry.nameTerms, similarities, matchedMask);
    let similarity = position < 0 ? 0 : (similarities.get(entry.nameTerms[position]) ?? 0);
    const contextSimilarity = similarity === 1 ? 0 : getContextSimilarity(entry, similarities);
    if (similarity > contextSimilarity) {
      matchedMask |= 1 << position;
      if (firstPosition < 0) {
        firstPosition = position;
      }
    } else {
      similarity = contextSimilarity;
    }
    if (similarity === 0 && isRequired) {
      return 0;
    }
    const weight = isRequired ? 1 : OPTIONAL_TERM_WEIGHT;
    similaritySum += similarity * weight;
    weightSum += weight;
  }
  if (matchedMask === 0) {
    return 0;
  }

  const startsAlike = firstPosition === 0 || firstPosition === entry.keyPositions[0];
  return (
    similaritySum / weightSum +
    COVERAGE_WEIGHT * computeCoverage(entry.keyPositions, matchedMask) +
    (startsAlike ? FIRST_TERM_BONUS : 0)
  );
}

/** Returns -1 if no term outside `excludedMask` is similar. */
function findMostSimilarPosition(
  terms: string[],
  similarities: Map<string, number>,
  excludedMask: number,
): number {
  let bestPosition = -1;
  let bestSimilarity = 0;
  for (let position = 0; position < terms.length; position++) {
    const similarity =
      excludedMask & (1 << position) ? 0 : (similarities.get(terms[position]) ?? 0);
    if (similarity > bestSimilarity) {
      bestPosition = position;
      bestSimilarity = similarity;
    }
  }
  return bestPosition;
}

function getContextSimilarity<Item>(
  entry: NameEntry<Item>,
  similarities: Map<string, number>,
): number {
  let similarity = 0;
  for (const term of entry.contextTerms) {
    similarity = Math.max(similarity, similarities.get(term) ?? 0);
  }
  return similarity * CONTEXT_FACTOR;
}

function computeCoverage(keyPositions: number[], matchedMask: number): number {
  let matchedCount = 0;
  for (const position of keyPositions) {
    matchedCount += (matchedMask >> position) & 1;
  }
  return matchedCount / Math.max(keyPositions.length, 1);
}
