import { z } from '@hono/zod-openapi';

import { OptionalPointQuerySchema } from '../../common/geo-schemas.js';
import {
  CommaSeparatedSchema,
  createListSchema,
  IdSchema,
  InstantSchema,
} from '../../common/schemas.js';
import { ModeSchema, NetworkIdSchema } from '../networks/network-registry.js';
import { DepartureKeySchema } from './departure-key.js';

const DEFAULT_PAGE_SIZE = 40;
const MAX_PAGE_SIZE = 200;

export const DepartureSchema = z
  .object({
    departureKey: DepartureKeySchema,
    networkId: NetworkIdSchema,
    stopId: IdSchema,
    stopName: z.string(),
    lineId: IdSchema,
    line: z.object({ id: IdSchema, shortName: z.string(), mode: ModeSchema, color: z.string() }),
    direction: z.string(),
    missionCode: z.string().nullable(),
    scheduledAt: InstantSchema,
    expectedAt: InstantSchema,
    delayMin: z.int(),
    cancelled: z.boolean(),
    track: z.string().nullable(),
    shortTrain: z.boolean(),
    airConditioned: z.boolean().nullable(),
    liveUntil: InstantSchema.nullable().describe(
      'When `expectedAt` stops counting as live. Null when it comes from the timetable alone',
    ),
    walkMin: z.int().nullable().describe('Null without a position, as are the next two fields'),
    catchable: z.boolean().nullable(),
    catchableUntil: InstantSchema.nullable(),
  })
  .openapi('Departure');
export type Departure = z.infer<typeof DepartureSchema>;

export const DepartureStatusSchema = z
  .object({
    source: z.enum(['realtime', 'scheduled', 'demo']),
    updatedAt: InstantSchema.describe(
      'The time of the real-time data, else of the timetable import',
    ),
    isStale: z.boolean().describe('The real-time feed is failing or old'),
  })
  .openapi('DepartureStatus');
export type DepartureStatus = z.infer<typeof DepartureStatusSchema>;

export const DepartureQuerySchema = OptionalPointQuerySchema.safeExtend({
  network: NetworkIdSchema,
  stopId: IdSchema.optional(),
  modes: CommaSeparatedSchema.pipe(z.array(ModeSchema).min(1))
    .optional()
    .describe('Comma-separated'),
  catchableOnly: z.stringbool().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z
    .string()
    .regex(/^\d{1,15}_\d{1,4}$/)
    .optional(),
});
export type DepartureQuery = z.infer<typeof DepartureQuerySchema>;

export const DepartureListSchema = createListSchema(DepartureSchema)
  .extend({
    ...DepartureStatusSchema.shape,
    stopCount: z.int().describe('The number of stops searched'),
    modes: z.array(ModeSchema).describe('The modes that leave from those stops'),
    firstDeparture: z
      .union([DepartureSchema, z.null()])
      .describe('When nothing leaves within 60 min, the first departure after that'),
  })
  .openapi('DepartureList');
export type DepartureList = z.infer<typeof DepartureListSchema>;

const DepartureCallSchema = z
  .object({
    stopId: IdSchema,
    stopName: z.string(),
    scheduledAt: InstantSchema,
    expectedAt: InstantSchema,
    delayMin: z.int(),
    cancelled: z.boolean(),
    canAlight: z.boolean(),
  })
  .openapi('DepartureCall');
export type DepartureCall = z.infer<typeof DepartureCallSchema>;

export const DepartureDetailSchema = z
  .object({
    ...DepartureStatusSchema.shape,
    departure: DepartureSchema,
    calls: z.array(DepartureCallSchema).describe('The later stops, with their arrival times'),
    nextDeparture: z
      .union([DepartureSchema, z.null()])
      .describe('The next one that runs from the same stop, on the same line and direction'),
  })
  .openapi('DepartureDetail');
export type DepartureDetail = z.infer<typeof DepartureDetailSchema>;
