import SearchableMap from 'minisearch/SearchableMap';

import { forEachInTimeSlices } from '../../common/time-slicing.js';
import { expandAbbreviation, isStopWord, splitTerms } from './search-terms.js';

/** Scoring keeps one bit per term in a 32-bit integer. */
const MAX_NAME_TERM_COUNT = 30;

export interface NameDocument {
  name: string;
  /** Words that a query may add to the name, such as a postcode. They never match on their own. */
  context: string;
  /** Added to the score of a match. The text contributes at most about 1.5. */
  importance: number;
}

export interface NameEntry<Item> {
  item: Item;
  nameTerms: string[];
  /** The positions in `nameTerms` that do not hold a stop word. */
  keyPositions: number[];
  contextTerms: string[];
  importance: number;
}

/** A radix tree from each term to the entries that contain it. */
export type NameIndex<Item> = SearchableMap<NameEntry<Item>[]>;

/** Builds the index in time slices, so that other requests are served in between. */
export async function buildNameIndex<Item>(
  items: Item[],
  describeItem: (item: Item) => NameDocument,
): Promise<NameIndex<Item>> {
  const index: NameIndex<Item> = new SearchableMap();
  await forEachInTimeSlices(items, (item) => {
    const entry = createEntry(item, describeItem(item));
    for (const term of new Set([...entry.nameTerms, ...entry.contextTerms])) {
      index.fetch(term, () => []).push(entry);
    }
  });
  return index;
}

function createEntry<Item>(item: Item, document: NameDocument): NameEntry<Item> {
  const nameTerms = splitTerms(document.name).slice(0, MAX_NAME_TERM_COUNT).map(expandAbbreviation);
  return {
    item,
    nameTerms,
    keyPositions: nameTerms.flatMap((term, position) => (isStopWord(term) ? [] : position)),
    contextTerms: splitTerms(document.context).map(expandAbbreviation),
    importance: document.importance,
  };
}
