/** An API error, for `route.fulfill`. */
export function buildErrorReply(status: number, code: string, retryAfterS = 0) {
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': 'Retry-After',
    'Retry-After': String(retryAfterS),
  };
  return { status, headers, json: { error: { code, message: code } } };
}
