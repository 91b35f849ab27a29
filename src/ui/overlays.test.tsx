import { act, render, screen, userEvent } from '@testing-library/react-native';

import { ActionMenu } from './action-menu';
import { Sheet } from './sheet';
import { ToastHost } from './toast-host';
import { hideToast, showToast } from './toast-store';

describe('ActionMenu', () => {
  it('closes before it runs the chosen action', async () => {
    const events: string[] = [];
    const actions = [{ label: 'Supprimer', onPress: () => events.push('action') }];
    render(
      <ActionMenu
        isVisible
        title="Options"
        cancelLabel="Annuler"
        actions={actions}
        onClose={() => events.push('close')}
      />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Supprimer' }));

    expect(events).toEqual(['close', 'action']);
  });
});

describe('Sheet', () => {
  it('closes with its close button', async () => {
    const onClose = jest.fn();
    render(
      <Sheet title="Signaler" closeLabel="Fermer" onClose={onClose}>
        {null}
      </Sheet>,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Fermer' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('leaves closing to the caller that asks to confirm it', async () => {
    const events: string[] = [];
    render(
      <Sheet
        title="Signaler"
        closeLabel="Fermer"
        onClose={() => events.push('close')}
        onCloseRequest={() => events.push('request')}
      >
        {null}
      </Sheet>,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Fermer' }));

    expect(events).toEqual(['request']);
  });
});

describe('ToastHost', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    hideToast();
    render(<ToastHost />);
    act(() => {
      showToast('Envoyé');
    });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('hides a toast after 4 seconds', () => {
    act(() => {
      jest.advanceTimersByTime(4000);
    });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('gives a replacing toast its full duration', () => {
    act(() => {
      jest.advanceTimersByTime(3000);
    });
    act(() => {
      showToast('Supprimé');
    });
    act(() => {
      jest.advanceTimersByTime(3000);
    });

    expect(screen.getByRole('alert')).toHaveTextContent('Supprimé');
  });
});
