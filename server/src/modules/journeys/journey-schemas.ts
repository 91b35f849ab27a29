import { z } from '@hono/zod-openapi';

import { PointSchema } from '../../common/geo.js';
import {
  CommaSeparatedSchema,
  createListSchema,
  IdSchema,
  InstantSchema,
} from '../../common/schemas.js';
import { DepartureSchema, DepartureStatusSchema } from '../departures/departure-schemas.js';
import { NetworkQuerySchema } from '../networks/network-schemas.js';
import { SeveritySchema } from '../traffic-messages/traffic-message-schemas.js';

const MAX_EXCLUDED_LINE_COUNT = 20;

const CoordinatesParamSchema = z
  .string()
  .regex(/^-?\d{1,3}(\.\d{1,20})?,-?\d{1,3}(\.\d{1,20})?$/)
  .transform((text) => {
    const [lat, lng] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(PointSchema);

const EndpointParamSchema = z
  .union([CoordinatesParamSchema, IdSchema], 'expected a stop id or "lat,lng"')
  .openapi({ type: 'string', description: 'A stop id or `lat,lng`' });

const InstantParamSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

export const JourneyQuerySchema = NetworkQuerySchema.extend({
  from: EndpointParamSchema,
  to: EndpointParamSchema,
  departAt: InstantParamSchema.optional().describe('Defaults to now'),
  arriveBy: InstantParamSchema.optional(),
  excludedLineIds: CommaSeparatedSchema.pipe(z.array(IdSchema).max(MAX_EXCLUDED_LINE_COUNT))
    .optional()
    .describe('Comma-separated'),
}).refine(({ departAt, arriveBy }) => !(departAt && arriveBy), {
  path: ['arriveBy'],
  error: 'expected departAt or arriveBy, not both',
});
export type JourneyQuery = z.infer<typeof JourneyQuerySchema>;

const JourneyPlaceSchema = PointSchema.extend({
  stopId: IdSchema.nullable().describe('Null, as is `name`, for an end given as coordinates'),
  name: z.string().nullable(),
}).openapi('JourneyPlace');
export type JourneyPlace = z.infer<typeof JourneyPlaceSchema>;

const LegSchema = z.object({
  from: JourneyPlaceSchema,
  to: JourneyPlaceSchema,
  departureAt: InstantSchema.describe('Includes any delay, as does `arrivalAt`'),
  arrivalAt: InstantSchema,
  durationMin: z.int(),
  path: z.array(PointSchema).describe('Straight segments between the stops'),
});

const WalkLegSchema = LegSchema.extend({ kind: z.literal('walk') }).openapi('WalkLeg');
export type WalkLeg = z.infer<typeof WalkLegSchema>;

const RideLegSchema = LegSchema.extend({
  kind: z.literal('ride'),
  ...DepartureSchema.pick({
    departureKey: true,
    lineId: true,
    line: true,
    direction: true,
    missionCode: true,
    scheduledAt: true,
    delayMin: true,
    liveUntil: true,
    track: true,
  }).shape,
  intermediateStops: z.array(z.object({ name: z.string(), arrivalAt: InstantSchema })),
  disruptionSeverity: z
    .union([SeveritySchema, z.null()])
    .describe('That of the most severe official message on the line during the ride'),
}).openapi('RideLeg');
export type RideLeg = z.infer<typeof RideLegSchema>;

const JourneySchema = z
  .object({
    id: z.string().describe('The same for the same rides, whatever their delays'),
    departureAt: InstantSchema,
    arrivalAt: InstantSchema,
    durationMin: z.int(),
    walkMin: z.int(),
    transferCount: z.int(),
    legs: z.array(z.discriminatedUnion('kind', [WalkLegSchema, RideLegSchema])),
    avoidedLineIds: z
      .array(IdSchema)
      .describe('Set on the way round the disrupted lines of the best option'),
    extraMin: z
      .int()
      .nullable()
      .describe(
        'For the best option without some lines: how much later it arrives (with ' +
          '`arriveBy`, how much earlier it leaves) than the best option on all lines',
      ),
  })
  .openapi('Journey');
export type JourneyResponse = z.infer<typeof JourneySchema>;

export const JourneyListSchema = createListSchema(JourneySchema)
  .extend(DepartureStatusSchema.shape)
  .openapi('JourneyList');
export type JourneyList = z.infer<typeof JourneyListSchema>;
