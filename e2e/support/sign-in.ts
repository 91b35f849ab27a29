import type { Page } from '@playwright/test';

import { createEmail } from './api-client';
import type { ApiClient } from './api-client';

/** Returns the account's address. Display names are unique on a server. */
export async function createNamedAccount(api: ApiClient, displayName: string): Promise<string> {
  const email = createEmail();
  await (await api.signIn(email)).patch('/me', { displayName });
  return email;
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Code à 6 chiffres' }).fill(code);
}

/** Waits for the code step, which opens once the mail is sent. */
export async function readMailedCode(page: Page, api: ApiClient, email: string): Promise<string> {
  await page.getByText('Saisissez le code').waitFor();
  const { items } = await api.get<{ items: { to: string; subject: string }[] }>('/dev/mail');
  return items.findLast(({ to }) => to === email)?.subject.slice(0, 6) ?? '';
}
