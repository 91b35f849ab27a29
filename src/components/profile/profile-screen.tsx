import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api/me';
import type { User } from '@/api/schemas';
import { BadgeGrid } from '@/components/badges/badge-grid';
import { ContributionRecord } from '@/components/badges/contribution-record';
import { QueryView } from '@/components/common/query-view';
import { FavoritesLink } from '@/components/favorites/favorites-link';
import { DataSection } from '@/components/settings/data-section';
import { useSignInStrings } from '@/components/sign-in/sign-in.i18n';
import { useSession } from '@/stores/session-store';
import { Banner } from '@/ui/banner';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { TabPage } from '@/ui/page';
import { colors, spacing } from '@/ui/tokens';

import { ActivityLinks } from './activity-links';
import { MascotPicker } from './mascot-picker';
import { ProfileHeader } from './profile-header';
import { useProfileStrings } from './profile.i18n';

function SignInInvitation({ actionLabel }: { actionLabel: string }): ReactElement {
  const t = useProfileStrings();
  return (
    <EmptyState
      mascotId="cat"
      title={t('signedOutTitle')}
      message={t('signedOutMessage')}
      action={{ label: actionLabel, onPress: () => router.push('/sign-in') }}
    />
  );
}

function ProfileContent({ user }: { user: User }): ReactElement {
  const t = useProfileStrings();
  if (!user.hasAcceptedTerms) {
    return <SignInInvitation actionLabel={t('finishSignUp')} />;
  }
  return (
    <>
      <View style={styles.summary}>
        <ProfileHeader user={user} />
        {user.isSuspended && (
          <Banner tone="danger" title={t('suspendedTitle')} message={t('suspendedMessage')} />
        )}
        <ContributionRecord />
        <ActivityLinks user={user} />
      </View>
      <BadgeGrid />
      <MascotPicker user={user} />
      <ListGroup>
        <ListRow
          leading={<Icon name="star-four-points" size={22} color={colors.gold} />}
          title={t('premiumTitle')}
          subtitle={t(user.isPremium ? 'premiumActive' : 'premiumOffer')}
          onPress={() => router.push('/paywall')}
        />
      </ListGroup>
      <DataSection />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const t = useProfileStrings();
  const tSignIn = useSignInStrings();
  const isSignedIn = useSession() !== null;
  const query = useMe();
  const { refetch } = query;
  // The tab stays mounted, and a role, a suspension or premium can change on the server.
  const shouldRefetch = useIsFocused() && isSignedIn;
  useEffect(() => {
    if (shouldRefetch) {
      void refetch({ cancelRefetch: false });
    }
  }, [shouldRefetch, refetch]);

  return (
    <TabPage
      title={t('title')}
      action={
        <IconButton
          icon="cog-outline"
          label={t('settings')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      {isSignedIn ? (
        <QueryView query={query}>{(user) => <ProfileContent user={user} />}</QueryView>
      ) : (
        <>
          <SignInInvitation actionLabel={tSignIn('signIn')} />
          <ListGroup>
            <FavoritesLink />
          </ListGroup>
        </>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, marginTop: -spacing.sm },
});
