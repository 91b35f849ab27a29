import type { GetField } from '../../common/csv-stream.js';
import { isWithinBounds } from '../../common/geo.js';
import { cleanName } from '../../common/names.js';
import { OperatorError } from '../../common/operator-error.js';
import { MAX_STREET_TEXT_LENGTH } from '../../db/schema/addresses.js';
import { parsePosition } from '../gtfs/parse-fields.js';
import { type NetworkId, NETWORKS } from '../networks/network-registry.js';
import { type AddressSource, getSourceName, readAddressFile } from './read-address-file.js';
import { splitTerms } from './search-terms.js';
import { type HouseNumber, packHouseNumbers, type Street } from './street.js';

const POSTCODE_LENGTH = 5;
/** The file numbers an address that has no house number 0 or 99999. */
const MAX_HOUSE_NUMBER = 9999;
/** Paris lists unnamed streets as "Voie AB/12", and street furniture as "7P2 Rue …". */
const PLACEHOLDER_NAME = /^(Voie [a-z]{1,3}\/\d+$|\d+[a-z]{1,2}\d+ )/i;

export interface AddressCounts {
  addressCount: number;
  outsideNetworkCount: number;
  placeholderCount: number;
  invalidCount: number;
}

type StreetName = Pick<Street, 'name' | 'postcode' | 'city'>;
type SkipReason = Exclude<keyof AddressCounts, 'addressCount'>;

interface StreetDraft extends StreetName {
  houseNumbers: HouseNumber[];
}

export async function collectStreets(
  networkId: NetworkId,
  sources: AddressSource[],
): Promise<{ streets: Street[]; counts: AddressCounts }> {
  const drafts = new Map<string, StreetDraft>();
  const counts = { addressCount: 0, outsideNetworkCount: 0, placeholderCount: 0, invalidCount: 0 };

  for (const source of sources) {
    const previousAddressCount = counts.addressCount;
    await readAddressFile(source, (getField) => {
      const row = parseRow(networkId, getField);
      if (typeof row === 'string') {
        counts[row]++;
        return;
      }
      const key = JSON.stringify(row.streetName);
      const draft = drafts.get(key) ?? { ...row.streetName, houseNumbers: [] };
      draft.houseNumbers.push(row.houseNumber);
      drafts.set(key, draft);
      counts.addressCount++;
    });
    // An empty download among several files would otherwise erase a department unnoticed.
    if (counts.addressCount === previousAddressCount) {
      throw new OperatorError(
        `No usable address for ${networkId} in ${getSourceName(source)}, which needs a header and ` +
          `rows that end in LF or CRLF. ${describeSkippedRows(counts)}`,
      );
    }
  }
  return { streets: [...drafts.values()].map(completeStreet), counts };
}

export function describeSkippedRows(counts: AddressCounts): string {
  return (
    `Skipped rows: ${counts.outsideNetworkCount} outside the network, ` +
    `${counts.placeholderCount} with a placeholder street name, ` +
    `${counts.invalidCount} with an invalid numero, nom_voie, code_postal, lon or lat.`
  );
}

function parseRow(
  networkId: NetworkId,
  getField: GetField,
): { streetName: StreetName; houseNumber: HouseNumber } | SkipReason {
  // A spreadsheet writes decimal commas, and drops the leading zero of a postcode.
  const position = parsePosition(
    getField('lat').replace(',', '.'),
    getField('lon').replace(',', '.'),
  );
  const postcode = getField('code_postal');
  const streetName = {
    name: cleanName(getField('nom_voie')),
    postcode: postcode && postcode.padStart(POSTCODE_LENGTH, '0'),
    city: cleanName(getField('nom_commune')).replace(/ Arrondissement$/i, ''),
  };
  const number = Number(getField('numero'));
  const isTooLong = Object.values(streetName).some((text) => text.length > MAX_STREET_TEXT_LENGTH);

  const hasValidNumbers = Number.isInteger(number) && /^(\d{4,5})?$/.test(postcode);
  if (!position || streetName.name === '' || isTooLong || !hasValidNumbers) {
    return 'invalidCount';
  }
  if (!isWithinBounds(position, NETWORKS[networkId].bounds)) {
    return 'outsideNetworkCount';
  }
  if (PLACEHOLDER_NAME.test(streetName.name)) {
    return 'placeholderCount';
  }
  const suffix = splitTerms(getField('rep')).join('');
  return { streetName, houseNumber: { number, suffix, ...position } };
}

function completeStreet({ houseNumbers, ...streetName }: StreetDraft): Street {
  houseNumbers.sort(
    (first, second) => first.number - second.number || first.suffix.localeCompare(second.suffix),
  );
  // The median number is on the street, which the centroid of a curved street is not.
  const { lat, lng } = houseNumbers[Math.floor(houseNumbers.length / 2)];
  const realNumbers = houseNumbers.filter(({ number }) => number > 0 && number <= MAX_HOUSE_NUMBER);
  return { ...streetName, lat, lng, packedHouseNumbers: packHouseNumbers(realNumbers) };
}
