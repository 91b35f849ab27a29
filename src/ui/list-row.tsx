import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Divider } from './divider';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, fontFamilies, spacing } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Rendered under the title and the subtitle. */
  details?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** A control of its own, rendered outside the row's pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** When defined, the row is a radio button, or a checkbox with `role="checkbox"`. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
  isDestructive?: boolean;
  isDisabled?: boolean;
  titleLineCount?: number;
  accessibilityLabel?: string;
}

const SELECTION_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

function SelectionMark({
  isSelected,
  role = 'radio',
}: Pick<ListRowProps, 'isSelected' | 'role'>): ReactElement {
  const icons = SELECTION_ICONS[role];
  if (isSelected) {
    return <Icon name={icons.selected} size={22} />;
  }
  return <Icon name={icons.unselected} size={22} color={colors.borderStrong} />;
}

function RowContent({
  title,
  subtitle,
  details,
  icon,
  leading,
  value,
  trailing,
  action,
  onPress,
  hasChevron,
  isSelected,
  role,
  isDestructive = false,
  titleLineCount = 2,
}: ListRowProps): ReactElement {
  const isNavigation =
    onPress !== undefined && isSelected === undefined && action === undefined && !isDestructive;
  return (
    <>
      {leading}
      {icon !== undefined && (
        <Icon name={icon} size={22} color={isDestructive ? colors.danger : colors.textSecondary} />
      )}
      <View style={styles.texts}>
        <Text
          variant="bodyLarge"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={titleLineCount}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle !== undefined && <Text color="textMuted">{subtitle}</Text>}
        {details !== undefined && <View style={styles.details}>{details}</View>}
      </View>
      {value !== undefined && (
        <Text color="textMuted" align="right" isTabular style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} role={role} />}
      {(hasChevron ?? isNavigation) && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={colors.textMuted} />
        </View>
      )}
    </>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { onPress, action, isSelected, role = 'radio', isDisabled, accessibilityLabel } = props;
  const content = <RowContent {...props} />;
  return (
    <View style={styles.container}>
      {onPress === undefined ? (
        <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
          {content}
        </View>
      ) : (
        <Touchable
          role={isSelected === undefined ? 'button' : role}
          aria-label={accessibilityLabel}
          aria-checked={isSelected}
          disabled={isDisabled}
          feedback="highlight"
          onPress={() => {
            onPress();
          }}
          style={styles.row}
        >
          {content}
        </Touchable>
      )}
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface ListGroupProps {
  children: ReactNode;
  variant?: 'surface' | 'sunken';
}

export function ListGroup({ children, variant }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant={variant} isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={spacing.lg} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  title: { fontFamily: fontFamilies.medium },
  details: { marginTop: spacing.xs },
  value: { maxWidth: '45%' },
  chevron: { marginHorizontal: -spacing.xs },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
