import { buildUser } from '@jest-support/builders';
import { installFakeApi } from '@jest-support/fake-api';

import { storeMe } from './me';
import { serverBilling } from './server-billing';

it.each(['getStatus', 'restore'] as const)('%s reads premium from the server', async (method) => {
  storeMe(buildUser({ isPremium: false }));
  installFakeApi({ 'GET /me': buildUser({ isPremium: true }) });

  expect(await serverBilling[method]()).toEqual({
    isPremium: true,
    isStoreAvailable: false,
    priceLabel: null,
  });
});

it('refuses a purchase without sending a request', async () => {
  const api = installFakeApi();

  await expect(serverBilling.purchase()).rejects.toMatchObject({ reason: 'unavailable' });
  expect(api.requests).toEqual([]);
});

it('reports a change of premium, and no other change of the account', () => {
  const listener = jest.fn();
  storeMe(buildUser());
  const unsubscribe = serverBilling.onStatusChange(listener);

  storeMe(buildUser({ mascotId: 'cat' }));
  storeMe(buildUser({ isPremium: true }));
  unsubscribe();

  expect(listener.mock.calls).toMatchObject([[{ isPremium: true }]]);
});
