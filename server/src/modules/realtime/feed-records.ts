import { z } from 'zod';

import { forEachInTimeSlices } from '../../common/time-slicing.js';
import { SeveritySchema } from '../traffic-messages/traffic-message-schemas.js';

const FeedInstantSchema = z.iso.datetime({
  offset: true,
  error: 'expected an instant such as 2027-01-12T08:05:00+01:00',
});

/** `stopId` and `lineId` are ids of this API or of the GTFS feed. `expectedAt` wins over `delayMin`. */
export const DepartureRecordSchema = z.object({
  stopId: z.string(),
  lineId: z.string(),
  direction: z.string().trim().min(1),
  scheduledAt: FeedInstantSchema,
  expectedAt: FeedInstantSchema,
  delayMin: z.number().nullish(),
  cancelled: z.boolean().default(false),
  track: z.string().max(20).nullable().default(null),
  shortTrain: z.boolean().default(false),
  airConditioned: z.boolean().nullable().default(null),
});
export type DepartureRecord = z.infer<typeof DepartureRecordSchema>;

export const TrafficMessageRecordSchema = z.object({
  id: z.string().min(1),
  lineIds: z.array(z.string()),
  title: z.string().min(1),
  body: z.string(),
  severity: SeveritySchema,
  from: FeedInstantSchema,
  to: FeedInstantSchema.nullable().default(null),
});
export type TrafficMessageRecord = z.infer<typeof TrafficMessageRecordSchema>;

export function parseJsonArray(bytes: Uint8Array): unknown[] {
  const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
  if (!Array.isArray(json)) {
    throw new Error('the JSON value is not an array of records');
  }
  return json;
}

/** One invalid record fails the whole document: dropping it could hide a disruption. */
export async function decodeRecords<FeedRecord>(
  bytes: Uint8Array,
  schema: z.ZodType<FeedRecord>,
): Promise<FeedRecord[]> {
  const records: FeedRecord[] = [];
  await forEachInTimeSlices(parseJsonArray(bytes), (item) => {
    const result = schema.safeParse(item);
    if (!result.success) {
      const [{ path, message }] = result.error.issues;
      throw new Error(`record ${[records.length, ...path].join('.')} is invalid: ${message}`);
    }
    records.push(result.data);
  });
  return records;
}
