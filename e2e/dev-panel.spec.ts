import { expect, test } from './support/fixtures';

test('the dev panel places a rider with no position at a central stop', async ({ openRider }) => {
  const { page } = await openRider({ hasDevPanel: true });
  await expect(page.getByTestId('map')).toBeVisible();

  await page.getByRole('button', { name: 'Dev tools' }).click();
  await page.getByText('Place me at a central stop of Lyon').click();

  await expect(page.getByRole('img', { name: 'Votre position' })).toBeAttached();
});
