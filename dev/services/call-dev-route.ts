import { useSessionStore } from '@/stores/session-store';

/** Sends a GET, or a POST when there is a body. The /dev routes have no generated types. */
export async function callDevRoute<Body>(url: string, body?: object): Promise<Body> {
  const token = useSessionStore.getState().session?.token;
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} returned ${response.status}`);
  }
  return (await response.json()) as Body;
}
