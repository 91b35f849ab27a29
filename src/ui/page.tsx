import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './footer';
import { HeaderTitle, type HeaderTitleProps } from './header-title';
import { IconButton } from './icon-button';
import { KeyboardPadding } from './keyboard-padding';
import { navigateBack } from './navigate-back';
import { colors, MAX_CONTENT_WIDTH, spacing } from './tokens';

interface ContentProps {
  children: ReactNode;
  isScrollable?: boolean;
  isPadded?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
}

interface TabPageProps extends ContentProps, HeaderTitleProps {
  /** Stays under the header while the content scrolls. */
  banner?: ReactNode;
  footer?: ReactNode;
}

interface PageProps extends TabPageProps {
  /** The back button is shown only with a label. */
  backLabel?: string;
  onBack?: () => void;
}

function PageContent({
  children,
  isScrollable = true,
  isPadded = true,
  onRefresh,
  isRefreshing = false,
  scrollRef,
  bottomInset,
}: ContentProps & { bottomInset: number }): ReactElement {
  const contentStyle = [
    isPadded && styles.padded,
    { paddingBottom: bottomInset + (isPadded ? spacing.xl : 0) },
  ];
  if (!isScrollable) {
    return <View style={[styles.fill, contentStyle]}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      style={styles.fill}
      contentContainerStyle={[styles.scrollContent, contentStyle]}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.textMuted}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

function PageLayout({
  header,
  hasBottomInset,
  banner,
  footer,
  ...contentProps
}: TabPageProps & { header: ReactNode; hasBottomInset: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  return (
    <KeyboardPadding style={styles.page}>
      <View style={[styles.column, { paddingTop: insets.top }]}>
        {header}
        {Boolean(banner) && (
          <View style={styles.banner}>
            <View />
            {banner}
          </View>
        )}
        <PageContent
          {...contentProps}
          bottomInset={hasBottomInset && !hasFooter ? insets.bottom : 0}
        />
        {hasFooter && (
          <Footer backgroundColor={colors.background} hasBottomInset={hasBottomInset}>
            {footer}
          </Footer>
        )}
      </View>
    </KeyboardPadding>
  );
}

export function Page({ backLabel, onBack = navigateBack, ...props }: PageProps): ReactElement {
  const hasTitle = props.title !== undefined;
  const hasBackButton = backLabel !== undefined;
  const header = (hasTitle || hasBackButton) && (
    <View style={[styles.header, hasTitle && styles.ruled, hasBackButton && styles.headerWithBack]}>
      {hasBackButton && <IconButton icon="arrow-left" label={backLabel} onPress={onBack} />}
      <HeaderTitle {...props} />
    </View>
  );
  return <PageLayout {...props} header={header} hasBottomInset />;
}

export function TabPage(props: TabPageProps): ReactElement {
  const header = (
    <View style={[styles.header, styles.tabHeader]}>
      <HeaderTitle {...props} isLarge />
    </View>
  );
  return <PageLayout {...props} header={header} hasBottomInset={false} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.borderSoft },
  tabHeader: { paddingTop: spacing.lg, paddingRight: spacing.md },
  // A gap after an empty view, not padding: a banner that renders nothing must take no space.
  banner: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.xl },
});
