/** The limit on a note and on a comment. */
export const MAX_TEXT_LENGTH = 280;

/** Counts code points after trimming, as the server does. */
export function isTextTooLong(text: string): boolean {
  return Array.from(text.trim()).length > MAX_TEXT_LENGTH;
}
