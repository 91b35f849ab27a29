import type { CoreContext } from '../../context.js';
import type { LineResponse } from '../lines/line-schemas.js';
import { serializeLine } from '../lines/line-service.js';
import { findLine } from '../timetables/timetable-queries.js';

/** Responses embed their lines because `GET /lines` omits those that a later feed retired. */
export function findLineResponse(
  { timetables }: CoreContext,
  lineId: string,
): LineResponse | undefined {
  const timetable = timetables.findByEntityId(lineId);
  const line = timetable && findLine(timetable, lineId);
  return timetable && line && serializeLine(timetable, line);
}
