import { z } from '@hono/zod-openapi';

import { ModeSchema, NetworkIdSchema } from '../networks/network-registry.js';

export const LineSchema = z
  .object({
    id: z.string(),
    networkId: NetworkIdSchema,
    shortName: z.string(),
    mode: ModeSchema,
    color: z.string(),
    textColor: z.string(),
    termini: z
      .array(z.string())
      .optional()
      .describe('Present when another line has the same mode and short name'),
  })
  .openapi('Line');

const LineStopSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    connectionLineIds: z.array(z.string()).describe('The other lines at the stop, rail first'),
  })
  .openapi('LineStop');

const LineBranchSchema = z
  .object({
    termini: z.array(z.string()),
    via: z.string().optional().describe('A stop that tells apart branches with the same termini'),
    stopIds: z.array(z.string()),
  })
  .openapi('LineBranch');

export const LineDetailSchema = z
  .object({
    ...LineSchema.shape,
    longName: z.string(),
    termini: z.array(z.string()),
    isDemo: z.boolean(),
    stops: z.array(LineStopSchema).describe("Each stop once, the main branch's first and in order"),
    branches: z
      .array(LineBranchSchema)
      .describe('End-to-end routes, the main one first. Empty for a line that no longer runs'),
  })
  .openapi('LineDetail');

export const LineGeometrySchema = z
  .object({
    lineId: z.string(),
    mode: ModeSchema,
    color: z.string(),
    paths: z.array(z.array(z.object({ lat: z.number(), lng: z.number() }))),
  })
  .openapi('LineGeometry');

export type LineResponse = z.infer<typeof LineSchema>;
export type LineDetail = z.infer<typeof LineDetailSchema>;
export type LineGeometry = z.infer<typeof LineGeometrySchema>;
