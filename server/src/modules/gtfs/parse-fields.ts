const TIME_PATTERN = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;

/** Parses `H:MM:SS` to seconds. Returns NaN if `text` is not a time. */
export function parseTimeSec(text: string): number {
  const match = TIME_PATTERN.exec(text);
  return match ? Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0) : NaN;
}

/** Like `Number`, except that a blank field is NaN instead of 0. */
export function parseNumber(text: string): number {
  return text === '' ? NaN : Number(text);
}

export function parsePosition(
  latText: string,
  lngText: string,
): { lat: number; lng: number } | undefined {
  const lat = parseNumber(latText);
  const lng = parseNumber(lngText);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isValid ? { lat, lng } : undefined;
}

export function cleanName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ');
}

/** Reduces a name to lower-case ASCII words joined by hyphens. */
export function toSlug(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replaceAll('œ', 'oe')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}
