import { render } from '@testing-library/react-native';

import { AchievementBadge } from './achievement-badge';
import { Crown } from './crown';
import { FleezToken } from './fleez-token';
import { Logo } from './logo';
import { Mascot } from './mascot';
import { MASCOT_IDS } from './mascot-ids';

afterEach(() => {
  jest.restoreAllMocks();
});

// On a phone, react-native-svg parses transforms and markup itself, and only logs a failure.
it.each([
  ...MASCOT_IDS.map((id) => ({ name: id, drawing: <Mascot id={id} mood="celebrating" /> })),
  { name: 'badge', drawing: <AchievementBadge code="ten_reports" isEarned={false} /> },
  { name: 'crown', drawing: <Crown /> },
  { name: 'Fleez token', drawing: <FleezToken /> },
  { name: 'logo', drawing: <Logo /> },
])('draws the $name without a parse error', ({ drawing }) => {
  const logError = jest.spyOn(console, 'error');

  render(drawing);

  expect(logError).not.toHaveBeenCalled();
});

it('draws the pigeon for an unknown mascot id', () => {
  const expectedTree = JSON.stringify(render(<Mascot id="pigeon" />).toJSON());

  expect(JSON.stringify(render(<Mascot id="dragon" />).toJSON())).toBe(expectedTree);
});
