import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 900;

export function findPin(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('map').getByRole('button', { name });
}

export async function pressAndHold(target: Locator): Promise<void> {
  await target.click({ delay: LONG_PRESS_MS });
}

/** From the map. */
export async function openReportSheet(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Signaler', exact: true }).click();
  return page.getByRole('dialog', { name: 'Que se passe-t-il ?' });
}

export async function sendDelayOnLine(page: Page, lineName: string): Promise<void> {
  const sheet = await openReportSheet(page);
  await sheet.getByRole('radio', { name: 'Retard' }).click();
  await sheet.getByRole('checkbox', { name: lineName, exact: true }).check();
  await sheet.getByRole('button', { name: /^Envoyer/ }).click();
}
