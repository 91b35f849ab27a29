import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { KeyboardPadding } from './keyboard-padding';

afterEach(() => jest.restoreAllMocks());

it.each([
  {
    state: 'already open',
    metrics: { screenX: 0, screenY: 500, width: 390, height: 276 },
    expectedPadding: 300,
  },
  { state: 'hidden', metrics: undefined, expectedPadding: 0 },
])(
  'pads an Android page by $expectedPadding when the keyboard is $state',
  ({ metrics, expectedPadding }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Keyboard, 'metrics').mockReturnValue(metrics);
    render(<KeyboardPadding testID="page" />);

    fireEvent(screen.getByTestId('page'), 'layout', { nativeEvent: { layout: { height: 800 } } });

    expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: expectedPadding });
  },
);
