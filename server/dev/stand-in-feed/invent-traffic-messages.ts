import { addDays, addHours, startOfDay, startOfHour } from 'date-fns';

import { IN_PARIS } from '../../src/common/calendar-day.js';
import type { TrafficMessageRecord } from '../../src/modules/realtime/feed-records.js';
import { getPlatformStation } from '../../src/modules/timetables/timetable-queries.js';
import type { Line, Timetable } from '../../src/modules/timetables/timetable.js';

type MessageTemplate = (
  line: Line,
  stopName: string,
  now: Date,
) => Pick<TrafficMessageRecord, 'title' | 'body' | 'severity'> & { from: Date; to: Date | null };

/** The first template goes to the second line, and so on: the main line keeps a normal service. */
const TEMPLATES: MessageTemplate[] = [
  (line, stopName, now) => ({
    title: `Trafic ralenti sur la ligne ${line.shortName}`,
    body: `Un incident technique à ${stopName} allonge les temps de parcours d’environ 5 minutes.`,
    severity: 'warning',
    from: addHours(startOfHour(now), -1),
    to: addHours(startOfHour(now), 2),
  }),
  (line, stopName, now) => ({
    title: `Travaux : ligne ${line.shortName} fermée en soirée`,
    body: `La ligne sera fermée à partir de 21 h pour rénover ${stopName}. Des bus de remplacement desserviront tous les arrêts.`,
    severity: 'blocking',
    from: addHours(addDays(startOfDay(now, IN_PARIS), 3), 21),
    to: addDays(startOfDay(now, IN_PARIS), 4),
  }),
  (_line, stopName, now) => ({
    title: `Accès modifié à ${stopName}`,
    body: 'L’accès principal est en travaux. Suivez le cheminement indiqué sur place.',
    severity: 'info',
    from: addDays(startOfDay(now, IN_PARIS), -2),
    to: null,
  }),
];

function getMiddleStopName(timetable: Timetable, line: Line): string {
  const { platformIndexes } = timetable.patterns[line.patternIndexes[0]];
  const platformIndex = platformIndexes[Math.floor(platformIndexes.length / 2)];
  return getPlatformStation(timetable, platformIndex).name;
}

export function inventTrafficMessages(timetable: Timetable, now: Date): TrafficMessageRecord[] {
  return timetable.lines.slice(1, 1 + TEMPLATES.length).map((line, index) => {
    const { from, to, ...text } = TEMPLATES[index](line, getMiddleStopName(timetable, line), now);
    return {
      id: `demo-${line.id}`,
      lineIds: [line.id],
      ...text,
      from: from.toISOString(),
      to: to?.toISOString() ?? null,
    };
  });
}
