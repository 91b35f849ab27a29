import { buildNameIndex, type NameIndex } from './name-index.js';
import { type Match, type NameQuery, searchNames, selectBestMatches } from './name-search.js';
import { findHouseNumber, formatSuffix, type HouseNumber, type Street } from './street.js';

const MAX_ADDRESS_COUNT = 5;
const MAX_NUMBER_LOOKUP_COUNT = 100;
const KNOWN_NUMBER_BONUS = 0.3;
const UNKNOWN_NUMBER_PENALTY = 0.1;
/** Among streets that match alike, the one with more house numbers comes first. */
const IMPORTANCE_PER_LENGTH_DOUBLING = 0.002;

const HOUSE_NUMBER = String.raw`(?<number>\d{1,4})(?: ?(?<suffix>bis|ter|quater|[a-dqt]))?`;
const HOUSE_NUMBER_QUERIES = [
  new RegExp(`^${HOUSE_NUMBER} (?<street>.+)$`),
  new RegExp(`^(?<street>.+) ${HOUSE_NUMBER}$`),
];

interface Address {
  name: string;
  postcode: string;
  city: string;
  lat: number;
  lng: number;
}

export type AddressIndex = NameIndex<Street>;

interface StreetMatch {
  street: Street;
  houseNumber?: HouseNumber;
}

export function buildAddressIndex(streets: Street[]): Promise<AddressIndex> {
  return buildNameIndex(streets, (street) => ({
    name: street.name,
    context: `${street.postcode} ${street.city}`,
    importance: IMPORTANCE_PER_LENGTH_DOUBLING * Math.log2(1 + street.packedHouseNumbers.length),
  }));
}

/** Finds streets and house numbers. A number that the street lacks yields the street itself. */
export function searchAddresses(index: AddressIndex, query: NameQuery): Match<Address>[] {
  const streetMatches = selectBestMatches(searchNames(index, query), MAX_ADDRESS_COUNT).map(
    ({ item, score }) => ({
      item: { street: item },
      score,
    }),
  );
  const matchedStreets = new Set(streetMatches.map(({ item }) => item.street));
  const numberMatches = searchHouseNumbers(index, query).filter(
    ({ item }) => !matchedStreets.has(item.street),
  );
  return selectBestMatches([...streetMatches, ...numberMatches], MAX_ADDRESS_COUNT).map(
    ({ item, score }) => ({ item: buildAddress(item), score }),
  );
}

function searchHouseNumbers(index: AddressIndex, query: NameQuery): Match<StreetMatch>[] {
  const text = query.terms.join(' ');
  const parts = HOUSE_NUMBER_QUERIES.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (parts?.street === undefined) {
    return [];
  }
  const number = Number(parts.number);
  const streetMatches = searchNames(index, { ...query, terms: parts.street.split(' ') });

  return selectBestMatches(streetMatches, MAX_NUMBER_LOOKUP_COUNT).map(
    ({ item: street, score }) => {
      const houseNumber = findHouseNumber(street, number, parts.suffix ?? '');
      const numberScore = houseNumber ? KNOWN_NUMBER_BONUS : -UNKNOWN_NUMBER_PENALTY;
      return { item: { street, houseNumber }, score: score + numberScore };
    },
  );
}

function buildAddress({ street, houseNumber }: StreetMatch): Address {
  const { name, postcode, city } = street;
  if (!houseNumber) {
    return { name, postcode, city, lat: street.lat, lng: street.lng };
  }
  const { number, suffix, lat, lng } = houseNumber;
  const fullName = [number, formatSuffix(suffix), name].filter(Boolean).join(' ');
  return { name: fullName, postcode, city, lat, lng };
}
