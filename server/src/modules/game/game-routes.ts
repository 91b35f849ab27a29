import { createRoute } from '@hono/zod-openapi';

import { createRouter, describeBody, describeJson, ERROR_RESPONSES } from '../../common/router.js';
import { createListSchema } from '../../common/schemas.js';
import { OPTIONALLY_SIGNED_IN, SIGNED_IN } from '../auth/access.js';
import { NetworkQuerySchema } from '../networks/network-schemas.js';
import { claimDailyBonus } from './daily-bonus.js';
import {
  DailyBonusSchema,
  GameSchema,
  HallOfShameSchema,
  LeaderboardsSchema,
  MonthSchema,
  MonthWinnersSchema,
  NewStakeSchema,
  PastStakeSchema,
  StakeSchema,
} from './game-schemas.js';
import { getGame } from './game-service.js';
import { getHallOfShame } from './hall-of-shame.js';
import { getLeaderboards, listMonthWinners } from './leaderboards.js';
import { listRecentStakes, placeStake } from './stake-service.js';

export const gameRoutes = createRouter();

gameRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/game',
    ...OPTIONALLY_SIGNED_IN,
    request: { query: NetworkQuerySchema },
    responses: { 200: describeJson(GameSchema, "The network's predictions"), ...ERROR_RESPONSES },
  }),
  async (c) => {
    const { network } = c.req.valid('query');
    return c.json(await getGame(c.var.context, network, c.var.user?.id), 200);
  },
);

gameRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/game/stakes',
    ...SIGNED_IN,
    request: { body: describeBody(NewStakeSchema) },
    responses: { 201: describeJson(StakeSchema, 'The stake, debited'), ...ERROR_RESPONSES },
  }),
  async (c) => c.json(await placeStake(c.var.context, c.var.user.id, c.req.valid('json')), 201),
);

gameRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/game/stakes',
    ...SIGNED_IN,
    request: { query: NetworkQuerySchema },
    responses: {
      200: describeJson(createListSchema(PastStakeSchema), "The user's latest stakes"),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { network } = c.req.valid('query');
    return c.json({ items: await listRecentStakes(c.var.context, c.var.user.id, network) }, 200);
  },
);

gameRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/game/daily-bonus',
    ...SIGNED_IN,
    responses: {
      200: describeJson(DailyBonusSchema, "The result of recording today's open"),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json(await claimDailyBonus(c.var.context, c.var.user.id), 200),
);

gameRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/game/leaderboards',
    ...OPTIONALLY_SIGNED_IN,
    responses: {
      200: describeJson(LeaderboardsSchema, "This month's leaders, over all networks"),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json(await getLeaderboards(c.var.context, c.var.user), 200),
);

gameRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/game/winners',
    responses: {
      200: describeJson(createListSchema(MonthWinnersSchema), 'The winners of past months'),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => c.json({ items: await listMonthWinners(c.var.context) }, 200),
);

gameRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/game/hall-of-shame',
    request: { query: NetworkQuerySchema.extend({ month: MonthSchema.optional() }) },
    responses: {
      200: describeJson(HallOfShameSchema, "A month's most reported lines"),
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    const { network, month } = c.req.valid('query');
    return c.json(await getHallOfShame(c.var.context, network, month), 200);
  },
);
