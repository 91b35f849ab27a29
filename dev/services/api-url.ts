const DEFAULT_API_PORT = '3000';

/** The dev server runs on the host that serves the bundle. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT}`;
}
