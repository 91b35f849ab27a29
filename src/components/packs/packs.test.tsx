import { screen } from '@testing-library/react-native';

import { replyWithError } from '@jest-support/fake-api';
import { buildPack } from '@jest-support/game-builders';
import { renderScreen } from '@jest-support/render-screen';

import { NewPackSheet } from './new-pack-sheet';
import { PackScreen } from './pack-screen';

const params = { packId: 'pack-1' };

describe('the Pack screen', () => {
  it.each([
    [20, null, 'Cette meute est complète.'],
    [1, 'pack-2', 'Quittez votre meute pour rejoindre celle-ci.'],
  ])('with %i members and the own pack %s, says %j', async (memberCount, packId, text) => {
    const routes = { 'GET /packs/pack-1': buildPack({ memberCount }) };

    await renderScreen(<PackScreen />, { params, routes, me: { packId } });

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rejoindre la meute' })).toBeNull();
  });

  it('warns the last member that leaving deletes the pack', async () => {
    const routes = { 'GET /packs/pack-1': buildPack() };
    const { user } = await renderScreen(<PackScreen />, {
      params,
      routes,
      me: { packId: 'pack-1' },
    });

    await user.press(await screen.findByRole('button', { name: 'Quitter la meute' }));

    expect(screen.getByText(/elle sera dissoute/)).toBeOnTheScreen();
  });

  it('says that a deleted pack no longer exists', async () => {
    const routes = { 'GET /packs/pack-1': () => replyWithError(404, 'NOT_FOUND') };

    await renderScreen(<PackScreen />, { params, routes });

    expect(await screen.findByText('Cette meute n’existe plus')).toBeOnTheScreen();
  });
});

describe('the new pack sheet', () => {
  it.each([
    [409, 'PACK_NAME_TAKEN', /déjà pris/],
    [400, 'INVALID_REQUEST', /^Choisissez un nom/],
  ] as const)('explains %i %s beside the name, which it keeps', async (status, code, message) => {
    const routes = { 'POST /packs': () => replyWithError(status, code) };
    const { user } = await renderScreen(<NewPackSheet />, { routes, isSignedIn: true });

    await user.paste(screen.getByLabelText('Nom de la meute'), 'Les Sardines');
    await user.press(screen.getByRole('button', { name: 'Créer la meute' }));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nom de la meute')).toHaveDisplayValue('Les Sardines');
  });
});
