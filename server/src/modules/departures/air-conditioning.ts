import { eq } from 'drizzle-orm';

import { OperatorError } from '../../common/operator-error.js';
import type { RecurringTask } from '../../common/polling.js';
import type { CoreContext } from '../../context.js';
import type { Db } from '../../db/database.js';
import { lineAirConditioning } from '../../db/schema/realtime.js';
import { findLine } from '../timetables/timetable-queries.js';

/** Holds the operator's air-conditioning value of each line. */
export class AirConditioningStore {
  private valuesByLineId = new Map<string, boolean>();

  constructor(private readonly db: Db) {}

  /** Returns null for a line with no stored value or with mixed rolling stock. */
  get(lineId: string): boolean | null {
    return this.valuesByLineId.get(lineId) ?? null;
  }

  async refresh(): Promise<void> {
    const rows = await this.db.select().from(lineAirConditioning);
    this.valuesByLineId = new Map(rows.map((row) => [row.lineId, row.isAirConditioned]));
  }
}

export const refreshAirConditioningTask: RecurringTask = {
  name: 'refresh-air-conditioning',
  intervalMs: 5000,
  run: (context) => context.airConditioning.refresh(),
};

export async function setAirConditioning(
  { db, timetables }: CoreContext,
  lineId: string,
  isAirConditioned: boolean | null,
): Promise<void> {
  await timetables.refresh();
  const timetable = timetables.findByEntityId(lineId);
  const line = timetable && findLine(timetable, lineId);
  if (!line) {
    throw new OperatorError(`No line has the id ${lineId}. GET /lines lists the ids.`);
  }

  if (isAirConditioned === null) {
    await db.delete(lineAirConditioning).where(eq(lineAirConditioning.lineId, line.id));
    return;
  }
  await db
    .insert(lineAirConditioning)
    .values({ lineId: line.id, isAirConditioned })
    .onDuplicateKeyUpdate({ set: { isAirConditioned } });
}
