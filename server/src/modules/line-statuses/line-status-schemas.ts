import { z } from '@hono/zod-openapi';

import { NetworkQuerySchema } from '../networks/network-schemas.js';

export const LineStatusSchema = z
  .object({
    lineId: z.string(),
    status: z.enum(['no_reports', 'disrupted', 'severe']),
    activeReportCount: z.int().describe('Without lost items and resolved reports'),
    hasOfficialMessage: z
      .boolean()
      .describe('A current warning or blocking message names the line'),
  })
  .openapi('LineStatus');

export const LineStatusQuerySchema = z.object({
  ...NetworkQuerySchema.shape,
  disruptedOnly: z.stringbool().default(false).describe('Leaves out the `no_reports` lines'),
});

export type LineStatus = z.infer<typeof LineStatusSchema>;
export type LineStatusQuery = z.infer<typeof LineStatusQuerySchema>;
