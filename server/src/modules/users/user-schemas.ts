import { z } from '@hono/zod-openapi';

import { createNameSchema, IdSchema, InstantSchema } from '../../common/schemas.js';
import { USER_ROLES } from '../../db/schema/users.js';
import { NetworkIdSchema } from '../networks/network-registry.js';
import { MASCOT_IDS } from './mascots.js';

export const EmailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const MascotIdSchema = z.enum(MASCOT_IDS).openapi('MascotId');

export const UserSchema = z
  .object({
    id: IdSchema,
    email: z.string(),
    displayName: z.string(),
    networkId: NetworkIdSchema,
    mascotId: MascotIdSchema,
    role: z.enum(USER_ROLES),
    isPremium: z.boolean(),
    fleezBalance: z.int(),
    crownsMonth: z.int(),
    crownsTotal: z.int(),
    packId: IdSchema.nullable(),
    hasAcceptedTerms: z.boolean(),
    isSuspended: z.boolean(),
    createdAt: InstantSchema,
  })
  .openapi('User');

export const AuthorSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('named'), displayName: z.string(), mascotId: MascotIdSchema }),
    z.object({ kind: z.enum(['anonymous', 'deleted']) }),
  ])
  .openapi('Author');

export const UserUpdateSchema = z
  .strictObject({
    displayName: createNameSchema(3, 20),
    networkId: NetworkIdSchema,
    mascotId: MascotIdSchema,
    hasAcceptedTerms: z.literal(true),
  })
  .partial()
  .openapi('UserUpdate');

export type User = z.infer<typeof UserSchema>;
export type Author = z.infer<typeof AuthorSchema>;
export type UserUpdate = z.infer<typeof UserUpdateSchema>;
