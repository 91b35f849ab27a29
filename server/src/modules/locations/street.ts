export interface HouseNumber {
  number: number;
  /** Empty, or the repetition index in lower-case letters and digits ("b" or "bis"). */
  suffix: string;
  lat: number;
  lng: number;
}

/** The part of a street that lies in one commune and has one postcode. */
export interface Street {
  name: string;
  postcode: string;
  city: string;
  lat: number;
  lng: number;
  /** One string instead of an object per number: a region has millions of them. */
  packedHouseNumbers: string;
}

const SUFFIX_WORDS = new Map([
  ['b', 'bis'],
  ['t', 'ter'],
  ['q', 'quater'],
]);

/** Returns the usual spelling of a suffix: "bis" for "b" or "bis", "A" for "a". */
export function formatSuffix(suffix: string): string {
  return SUFFIX_WORDS.get(suffix) ?? (suffix.length > 2 ? suffix : suffix.toUpperCase());
}

/** Writes `;number,suffix,lat,lng` for each house number. */
export function packHouseNumbers(houseNumbers: HouseNumber[]): string {
  return houseNumbers
    .map(({ number, suffix, lat, lng }) => `;${number},${suffix},${lat},${lng}`)
    .join('');
}

/** Prefers the requested suffix, then the first entry of that number in suffix order. */
export function findHouseNumber(
  street: Street,
  number: number,
  suffix: string,
): HouseNumber | undefined {
  const entries = street.packedHouseNumbers.matchAll(new RegExp(`;${number},([^;]*)`, 'g'));
  const candidates = [...entries].map(([, fields = '']): HouseNumber => {
    const [storedSuffix = '', lat, lng] = fields.split(',');
    return { number, suffix: storedSuffix, lat: Number(lat), lng: Number(lng) };
  });
  const exactMatch = candidates.find(
    (candidate) => formatSuffix(candidate.suffix) === formatSuffix(suffix),
  );
  return exactMatch ?? candidates[0];
}
