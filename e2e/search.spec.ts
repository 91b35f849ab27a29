import { expect, test } from './support/fixtures';

test('a rider searches for a line from the map and sees its branches', async ({ openRider }) => {
  const { page } = await openRider({ network: 'ile-de-france' });

  await page.getByRole('button', { name: /^Rechercher un arrêt/ }).click();
  await page.getByRole('searchbox').fill('rer a');
  await page.getByRole('button', { name: /^RER A, / }).click();

  await expect(page.getByRole('heading', { name: 'RER A' })).toBeVisible();
  await expect(page.getByRole('button', { name: /, terminus/ })).toHaveCount(4);
});
