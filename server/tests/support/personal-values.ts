const PERSONAL_FIELDS = [
  'token',
  'email',
  'note',
  'text',
  'displayName',
  'lat',
  'lng',
  'q',
  'from',
  'to',
];
/** A shorter value would match unrelated text in the log. */
const MIN_VALUE_LENGTH = 7;

/** The emails, tokens, texts and coordinates that the current test file has sent. */
export const personalValues = new Set<string>();

export function recordPersonalValues(fields: Record<string, unknown>) {
  for (const field of PERSONAL_FIELDS) {
    const value = String(fields[field] ?? '');
    if (value.length >= MIN_VALUE_LENGTH) {
      personalValues.add(value);
    }
  }
}
