const TIME_PATTERN = /^\d?\d:[0-5]\d:[0-5]\d$/;
const ZERO_CHAR_CODE = 48;

/** Parses `H:MM:SS` to seconds. Returns NaN if `text` is not a time. */
export function parseTimeSec(text: string): number {
  if (!TIME_PATTERN.test(text)) {
    return NaN;
  }
  // Capture groups would allocate four objects for each of a large feed's 15 million times.
  const time = text.padStart(8, '0');
  return readTwoDigits(time, 0) * 3600 + readTwoDigits(time, 3) * 60 + readTwoDigits(time, 6);
}

function readTwoDigits(text: string, offset: number): number {
  const tens = text.charCodeAt(offset) - ZERO_CHAR_CODE;
  return tens * 10 + text.charCodeAt(offset + 1) - ZERO_CHAR_CODE;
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
