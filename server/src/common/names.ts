export function cleanName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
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
