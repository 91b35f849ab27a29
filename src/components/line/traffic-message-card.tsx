import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrafficMessage } from '@/api/traffic-messages';
import { Card } from '@/ui/card';
import type { IconName } from '@/ui/icon';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import type { Tone } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useLineStrings } from './line.i18n';
import { useFormatDateTime } from './use-format-date-time';

const MAX_UNCOLLAPSED_BODY_LENGTH = 220;
const COLLAPSED_LINE_COUNT = 3;

export const SEVERITY_STYLES: Record<TrafficMessage['severity'], { tone: Tone; icon: IconName }> = {
  info: { tone: 'info', icon: 'information' },
  warning: { tone: 'warning', icon: 'alert' },
  blocking: { tone: 'danger', icon: 'alert-octagon' },
};

function MessageBody({ body }: { body: string }): ReactElement {
  const t = useLineStrings();
  const [isExpanded, setIsExpanded] = useState(false);
  if (body.length <= MAX_UNCOLLAPSED_BODY_LENGTH) {
    return <Text color="textSecondary">{body}</Text>;
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={styles.texts}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text color="textSecondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {body}
      </Text>
      <Text variant="label">{t(isExpanded ? 'readLess' : 'readMore')}</Text>
    </Touchable>
  );
}

export function TrafficMessageCard({ message }: { message: TrafficMessage }): ReactElement {
  const t = useLineStrings();
  const formatDateTime = useFormatDateTime();
  const { title, body, severity, isActive } = message;

  function formatPeriod(): string {
    const from = formatDateTime(message.from);
    if (message.to === null) {
      return t(isActive ? 'since' : 'starting', { from });
    }
    return t(isActive ? 'until' : 'between', { from, to: formatDateTime(message.to) });
  }

  return (
    <Card>
      <View style={styles.tags}>
        {!isActive && <Tag label={t('upcoming')} icon="calendar-clock" />}
        <Tag label={t(`severity.${severity}`)} {...SEVERITY_STYLES[severity]} />
      </View>
      <View style={styles.texts}>
        <Text variant="headline">{title}</Text>
        {body !== '' && body !== title && <MessageBody body={body} />}
        <Text variant="caption" color="textMuted">
          {formatPeriod()}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  texts: { gap: spacing.xs },
});
