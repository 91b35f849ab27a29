import { z } from '@hono/zod-openapi';

import { EmailSchema, UserSchema } from '../users/user-schemas.js';

export const CodeRequestSchema = z.object({
  email: EmailSchema,
  language: z.enum(['fr', 'en']).optional(),
});

export const CodeSentSchema = z.object({ resendAfterSec: z.int(), lifetimeMin: z.int() });

export const CodeVerificationSchema = z.object({
  email: EmailSchema,
  code: z.string().regex(/^\d{6}$/),
});

export const SessionSchema = z.object({ token: z.string(), user: UserSchema }).openapi('Session');

export type CodeRequest = z.infer<typeof CodeRequestSchema>;
export type CodeSent = z.infer<typeof CodeSentSchema>;
export type Session = z.infer<typeof SessionSchema>;
