import { describe, expect, it } from 'vitest';

import { countStatuses } from '../support/api-client.js';
import { getMe, useGameServer } from '../support/game.js';

const server = useGameServer();

async function createPack(name = 'Les Retardés') {
  const founder = await server.createUser();
  const pack = (await founder.post('/packs', { name })).body;
  return { founder, path: `/packs/${pack.id}`, pack };
}

async function joinWithNewUsers(path: string, userCount: number) {
  const newUsers = await server.createUsers(userCount);
  return Promise.all(newUsers.map((user) => user.post(`${path}/join`)));
}

describe('POST /packs', () => {
  it('makes the founder the first member', async () => {
    const { founder, pack } = await createPack();

    expect(pack).toMatchObject({ name: 'Les Retardés', memberIds: [founder.id], crownsMonth: 0 });
    expect((await getMe(founder)).packId).toBe(pack.id);
  });

  it.each([
    ['les retardes', 'PACK_NAME_TAKEN'],
    [' ab ', 'INVALID_REQUEST'],
    ['a'.repeat(25), 'INVALID_REQUEST'],
  ])('refuses the name %j as %s', async (name, errorCode) => {
    await createPack();
    const user = await server.createUser();

    expect((await user.post('/packs', { name })).errorCode).toBe(errorCode);
  });

  it('refuses a member of another pack', async () => {
    const { founder } = await createPack();

    expect((await founder.post('/packs', { name: 'Bis' })).errorCode).toBe('ALREADY_IN_PACK');
  });

  it('refuses a suspended user', async () => {
    const user = await server.createUser({ suspendedAt: new Date(0) });

    expect((await user.post('/packs', { name: 'Bis' })).errorCode).toBe('ACCOUNT_SUSPENDED');
  });
});

describe('GET /packs', () => {
  it.each([
    ['RETARDE', ['Les Retardés']],
    ['%', ['100% Tram']],
    ['_', []],
  ])('for %j finds %j', async (query, names) => {
    await createPack('Les Retardés');
    await createPack('100% Tram');

    const { body } = await server.api.get(`/packs?q=${encodeURIComponent(query)}`);

    expect(body.items.map(({ name }) => name)).toEqual(names);
  });
});

describe('joining a pack', () => {
  it('admits one of 40 riders to a pack of 19', async () => {
    const { path } = await createPack();
    await joinWithNewUsers(path, 18);

    const responses = await joinWithNewUsers(path, 40);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 39 });
    expect((await server.api.get(path)).body.memberCount).toBe(20);
  });

  it('changes nothing for a member', async () => {
    const { founder, path } = await createPack();

    expect((await founder.post(`${path}/join`)).body.memberCount).toBe(1);
  });

  it('admits a user to one of two packs joined at once', async () => {
    const createdPacks = [await createPack('Les Uns'), await createPack('Les Autres')];
    const user = await server.createUser();

    const responses = await Promise.all(createdPacks.map(({ path }) => user.post(`${path}/join`)));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });
});

describe('leaving a pack', () => {
  it('keeps the pack for its other members', async () => {
    const { founder, path } = await createPack();
    await joinWithNewUsers(path, 1);

    await founder.post(`${path}/leave`);

    expect((await getMe(founder)).packId).toBeNull();
    expect((await server.api.get(path)).body.memberCount).toBe(1);
  });

  it('deletes the pack with its last member', async () => {
    const { founder, path } = await createPack();

    await founder.post(`${path}/leave`);

    expect((await server.api.get(path)).errorCode).toBe('NOT_FOUND');
  });

  it('leaves the user in their own pack when the path names another', async () => {
    const { founder, pack } = await createPack();
    const other = await createPack('Les Autres');

    await founder.post(`${other.path}/leave`);

    expect((await getMe(founder)).packId).toBe(pack.id);
  });
});
