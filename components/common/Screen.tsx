import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/common/Column';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenPaddingContext } from '@/components/common/ScreenPaddingContext';
import { useRefreshControl, type RefreshProps } from '@/components/common/useRefreshControl';
import { colors, sizes, spacing } from '@/constants/theme';

const TAB_BAR_CLEARANCE = spacing.sm + sizes.tabBar + sizes.tabBarOverhang;

interface ScreenProps extends RefreshProps {
  title: string;
  subtitle?: string;
  /** Defaults to true, except on a tab. */
  showBackButton?: boolean;
  headerAction?: ReactNode;
  /** Pinned under the header, such as `SegmentedTabs`. */
  subheader?: ReactNode;
  /** Pinned above the keyboard, the tab bar and the home indicator. */
  footer?: ReactNode;
  /** Pass false when the child is a `List`, which scrolls and refreshes itself. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  showBackButton,
  headerAction,
  subheader,
  footer,
  scrollable = true,
  onRefresh,
  isRefreshing,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl({ onRefresh, isRefreshing });
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = insets.bottom + (isTab ? TAB_BAR_CLEARANCE : 0);
  const paddingHorizontal = Math.max(spacing.lg, (width - sizes.maxContentWidth) / 2);
  const contentPadding = {
    paddingHorizontal,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
  };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Column gap="sm" style={[styles.header, { paddingHorizontal }]}>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          showBackButton={showBackButton ?? !isTab}
          action={headerAction}
        />
        {subheader}
      </Column>
      {scrollable ? (
        <KeyboardAwareScrollView
          // Leaves room for the focused field's error message above the footer.
          bottomOffset={footerHeight + sizes.control}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrollContent, contentPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <ScreenPaddingContext value={contentPadding}>
          <Column gap="none" fill>
            {children}
          </Column>
        </ScreenPaddingContext>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingHorizontal, paddingBottom: bottomInset }]}
        >
          <Column
            gap="sm"
            style={styles.footerContent}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingVertical: spacing.sm },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  footer: { backgroundColor: colors.page },
  footerContent: { paddingVertical: spacing.md },
});
