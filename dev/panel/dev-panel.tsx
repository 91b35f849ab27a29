import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { endSession, startSession } from '@/api/me';
import type { Schemas, User } from '@/api/schemas';
import { useServices } from '@/services/services-context';
import { ActionMenu } from '@/ui/action-menu';
import { Icon } from '@/ui/icon';
import { showToast } from '@/ui/toast-store';
import { colors, radii } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { callDevRoute } from '../services/call-dev-route';
import { useAlertScenarios } from './use-alert-scenarios';
import { usePositionActions } from './use-position-actions';

/** A tab on the screen's edge that offers test logins, a simulated position and alert scenarios. */
export function DevPanel(): ReactElement {
  const { apiUrl } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const positionActions = usePositionActions();
  const alertScenarios = useAlertScenarios();
  const logins = useQuery({
    queryKey: ['dev-logins', apiUrl],
    queryFn: () => callDevRoute<{ items: Pick<User, 'email'>[] }>(`${apiUrl}/dev/logins`),
    enabled: isOpen,
  });
  const signIn = useMutation({
    mutationFn: (email: string) =>
      callDevRoute<Schemas['Session']>(`${apiUrl}/dev/sessions`, { email }),
    onSuccess: (session) => {
      startSession(session);
      showToast(`Signed in as ${session.user.email}`, 'success');
    },
    onError: (error) => showToast(error.message, 'danger'),
  });

  const loginActions = (logins.data?.items ?? []).map(({ email }) => ({
    label: `Sign in as ${email}`,
    icon: 'login' as const,
    onPress: () => signIn.mutate(email),
  }));

  return (
    // The panel is mounted beside the router, whose provider it cannot reach.
    <SafeAreaProvider style={styles.overlay}>
      <Touchable aria-label="Dev tools" onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.tab}>
          <Icon name="wrench" size={14} color={colors.textMuted} />
        </View>
      </Touchable>
      <ActionMenu
        isVisible={isOpen}
        title="Dev tools"
        cancelLabel="Close"
        onClose={() => setIsOpen(false)}
        actions={[
          ...positionActions,
          ...loginActions,
          ...alertScenarios,
          { label: 'Sign out', icon: 'logout', onPress: endSession },
        ]}
      />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  target: { position: 'absolute', left: 0, top: '45%', width: 24, minWidth: 24 },
  tab: {
    width: 16,
    flex: 1,
    justifyContent: 'center',
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.raised,
  },
});
