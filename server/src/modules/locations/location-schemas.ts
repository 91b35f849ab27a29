import { z } from '@hono/zod-openapi';

import { OptionalPointQuerySchema } from '../../common/geo-schemas.js';
import { CommaSeparatedSchema } from '../../common/schemas.js';
import { NetworkIdSchema } from '../networks/network-registry.js';

const MAX_QUERY_LENGTH = 100;

const LocationKindSchema = z.enum(['stop', 'address', 'line']);

export const LocationQuerySchema = OptionalPointQuerySchema.safeExtend({
  network: NetworkIdSchema,
  q: z.string().max(MAX_QUERY_LENGTH),
  kinds: CommaSeparatedSchema.pipe(z.array(LocationKindSchema).min(1))
    .optional()
    .describe('Comma-separated: stop, address, line. Default: all.'),
});
export type LocationQuery = z.infer<typeof LocationQuerySchema>;

const StopLocationSchema = z
  .object({
    kind: z.literal('stop'),
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    lineIds: z.array(z.string()),
    landmarkName: z
      .string()
      .nullable()
      .describe('A stop close by, when other stops have the same name'),
  })
  .openapi('StopLocation');

const AddressLocationSchema = z
  .object({
    kind: z.literal('address'),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    postcode: z.string(),
    city: z.string(),
  })
  .openapi('AddressLocation');

const LineLocationSchema = z
  .object({
    kind: z.literal('line'),
    id: z.string(),
    name: z.string(),
    termini: z.array(z.string()),
  })
  .openapi('LineLocation');

export const LocationSchema = z
  .discriminatedUnion('kind', [StopLocationSchema, AddressLocationSchema, LineLocationSchema])
  .openapi('Location');
export type Location = z.infer<typeof LocationSchema>;
