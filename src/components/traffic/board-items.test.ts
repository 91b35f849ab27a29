import { buildLine } from '@jest-support/builders';

import { buildBoardItems } from './board-items';

it('lists favourites, then disrupted lines worst first, then the rest', () => {
  const lines = ['a', 'b', 'c', 'd'].map((id) => buildLine({ id }));
  const details = { activeReportCount: 1, hasOfficialMessage: false };

  const items = buildBoardItems(
    lines,
    [
      { ...details, lineId: 'b', status: 'disrupted' },
      { ...details, lineId: 'c', status: 'severe' },
    ],
    ['d'],
  );

  expect(items.map(({ id }) => id).join(' ')).toBe('myLines d disruptedLines c b otherLines a');
});
