import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './banner';
import { TextField } from './text-field';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

it('has VoiceOver read the error of a field', () => {
  render(<TextField label="Pseudo" error="Pseudo trop court" />);

  expect(announce.mock.calls).toEqual([['Pseudo trop court']]);
});

it.each([
  { tone: 'danger', expectedCalls: [['Code incorrect']] },
  { tone: 'info', expectedCalls: [] },
] as const)(
  'has VoiceOver read a banner only if it is an error: $tone',
  ({ tone, expectedCalls }) => {
    render(<Banner tone={tone} message="Code incorrect" />);

    expect(announce.mock.calls).toEqual(expectedCalls);
  },
);
