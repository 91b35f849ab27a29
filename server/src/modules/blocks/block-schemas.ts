import { z } from '@hono/zod-openapi';

import { IdSchema, InstantSchema } from '../../common/schemas.js';
import { AuthorSchema } from '../users/user-schemas.js';

const BlockSchema = z
  .object({ id: IdSchema, author: AuthorSchema, createdAt: InstantSchema })
  .openapi('Block');

export const BlockListSchema = z
  .object({
    items: z.array(BlockSchema),
    reportIds: z.array(IdSchema).describe('The unexpired reports that the blocks cover'),
  })
  .openapi('BlockList');

export type BlockList = z.infer<typeof BlockListSchema>;
