import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommonStrings } from '@/components/common/common.i18n';
import { useServices } from '@/services/services-context';
import { useSession } from '@/stores/session-store';
import { ListGroup, ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigate-back';
import { Page } from '@/ui/page';
import { Section } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';

import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { useLegalStrings } from './legal.i18n';
import { PermissionsSection } from './permissions-section';
import { PreferencesSection } from './preferences-section';
import { useSettingsStrings } from './settings.i18n';

const DOCUMENT_LINKS = [
  { document: 'terms', icon: 'file-document-outline' },
  { document: 'privacy', icon: 'shield-lock-outline' },
  { document: 'credits', icon: 'database-outline' },
] as const;

function AboutSection(): ReactElement {
  const t = useSettingsStrings();
  const tLegal = useLegalStrings();
  const { contactEmail } = useServices();

  function openMailApp(): void {
    // openURL rejects on a phone with no mail app.
    openURL(`mailto:${contactEmail}`).catch(() => {
      showToast(t('contactFallback', { email: contactEmail }));
    });
  }

  return (
    <Section title={t('about')}>
      <ListGroup>
        {DOCUMENT_LINKS.map(({ document, icon }) => (
          <ListRow
            key={document}
            icon={icon}
            title={tLegal(document)}
            onPress={() => router.push(`/settings/${document}`)}
          />
        ))}
        <ListRow
          icon="email-fast-outline"
          title={t('contact')}
          subtitle={contactEmail}
          onPress={openMailApp}
        />
      </ListGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useSettingsStrings();
  const tCommon = useCommonStrings();
  const isSignedIn = useSession() !== null;
  return (
    <Page title={t('title')} backLabel={tCommon('back')}>
      <PreferencesSection />
      <PermissionsSection />
      {isSignedIn && <AccountSection />}
      {isSignedIn && <DataSection onDeleted={navigateBack} />}
      <AboutSection />
      <Text variant="caption" color="textMuted" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Page>
  );
}
