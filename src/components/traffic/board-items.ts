import { createStatusLookup, STATUS_LEVELS } from '@/api/line-statuses';
import type { LineStatus } from '@/api/line-statuses';
import type { Line } from '@/api/schemas';

const SECTIONS = ['myLines', 'disruptedLines', 'otherLines'] as const;
type BoardSection = (typeof SECTIONS)[number];

interface LineItem {
  kind: 'line';
  id: string;
  line: Line;
  lineStatus: LineStatus;
}

export type BoardItem = LineItem | { kind: 'header'; id: BoardSection };

/** Favourites, then disrupted lines, then the rest. Each section is worst first, then as `lines`. */
export function buildBoardItems(
  lines: Line[],
  statuses: LineStatus[],
  favoriteLineIds: string[],
): BoardItem[] {
  const getStatus = createStatusLookup(statuses);
  const getRank = ({ lineStatus }: LineItem): number => STATUS_LEVELS.indexOf(lineStatus.status);
  const lineItems = lines
    .map((line): LineItem => ({ kind: 'line', id: line.id, line, lineStatus: getStatus(line.id) }))
    .sort((left, right) => getRank(left) - getRank(right));

  function getSection({ id, lineStatus }: LineItem): BoardSection {
    if (favoriteLineIds.includes(id)) {
      return 'myLines';
    }
    return lineStatus.status === 'no_reports' ? 'otherLines' : 'disruptedLines';
  }

  return SECTIONS.flatMap((section): BoardItem[] => {
    const items = lineItems.filter((item) => getSection(item) === section);
    return items.length === 0 ? [] : [{ kind: 'header', id: section }, ...items];
  });
}
