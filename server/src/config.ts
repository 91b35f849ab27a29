import { z } from 'zod';

import { OperatorError } from './common/operator-error.js';
import { FeedSettingsSchema } from './modules/realtime/http-transit-feed.js';

const DatabaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^mysql$/, error: 'expected mysql://user:password@host/name' }),
});

const ServerEnvironmentSchema = DatabaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected smtp(s)://user:password@host:port' }),
  MAIL_FROM: z.email({ error: 'expected the sender address of sign-in mail' }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REQUEST_TIMEOUT_MS: z.coerce.number().int().positive().default(4500),
  REALTIME_FEEDS: FeedSettingsSchema.default([]),
  REALTIME_TIMEOUT_MS: z.coerce.number().int().positive().max(10_000).default(8000),
  MAX_STREAM_COUNT: z.coerce.number().int().positive().default(10_000),
});

export type Config = z.infer<typeof ServerEnvironmentSchema>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: object): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new OperatorError(`Missing or invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(ServerEnvironmentSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(DatabaseEnvironmentSchema, environment).DATABASE_URL;
}
