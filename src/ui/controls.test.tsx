import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';
import { Chip } from './chip';
import { IconButton } from './icon-button';
import { LineBadge } from './line-badge';
import { ListRow } from './list-row';
import { ProgressBar } from './progress-bar';
import { SearchField } from './search-field';
import { TextField } from './text-field';

describe('Button', () => {
  it.each([
    { state: 'idle', props: {}, expectedCallCount: 1 },
    { state: 'loading', props: { isLoading: true }, expectedCallCount: 0 },
    { state: 'disabled', props: { isDisabled: true }, expectedCallCount: 0 },
  ])('reports $expectedCallCount press while $state', async ({ props, expectedCallCount }) => {
    const onPress = jest.fn();
    render(<Button label="Envoyer" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Envoyer' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('Chip', () => {
  it('is a checked checkbox when selected', () => {
    render(<Chip label="Retard" isSelected onPress={jest.fn()} />);

    expect(screen.getByRole('checkbox', { name: 'Retard' })).toBeChecked();
  });
});

describe('ListRow', () => {
  it('does not open when its action is pressed', async () => {
    const onPress = jest.fn();
    render(
      <ListRow
        title="Bellecour"
        onPress={onPress}
        action={<IconButton icon="star" label="Favori" onPress={jest.fn()} />}
      />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Favori' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('counts an emoji as one character', () => {
    render(<TextField label="Note" value="ok🚇" maxCharacterCount={280} />);

    expect(screen.getByText('3/280')).toBeOnTheScreen();
  });

  it('announces its error', () => {
    render(<TextField label="E-mail" error="Adresse invalide" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Adresse invalide');
  });
});

describe('SearchField', () => {
  it('empties the query with its clear button', async () => {
    const onChangeText = jest.fn();
    render(
      <SearchField label="Arrêt" clearLabel="Effacer" value="Bel" onChangeText={onChangeText} />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Effacer' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('ProgressBar', () => {
  it.each([
    [0.4, 40],
    [3, 100],
    [-1, 0],
    [Number.NaN, 0],
  ])('shows a ratio of %d as %d percent', (ratio, expectedPercent) => {
    render(<ProgressBar label="Progression" ratio={ratio} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
  });
});

describe('LineBadge', () => {
  it.each([
    ['#ffcd00', '#000000'],
    ['#003ca6', '#ffffff'],
  ])('on %s writes the name in %s', (color, expectedTextColor) => {
    render(<LineBadge line={{ shortName: '1', mode: 'metro', color }} />);

    expect(screen.getByText('1')).toHaveStyle({ color: expectedTextColor });
  });
});
