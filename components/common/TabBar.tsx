import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, COMPACT_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '@/constants/theme';

const LEFT_TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'projects', labelKey: 'tabs.projects', icon: 'business' },
] as const;
const RIGHT_TABS = [
  { routeName: 'career', labelKey: 'tabs.career', icon: 'stats-chart' },
  { routeName: 'find-teams', labelKey: 'tabs.findTeams', icon: 'people' },
] as const;
type Tab = (typeof LEFT_TABS | typeof RIGHT_TABS)[number];

interface TabBarProps extends BottomTabBarProps {
  onCenterPress: () => void;
}

export function TabBar({ state, emitter, navigateToTab, insets, onCenterPress }: TabBarProps) {
  const { t } = useTranslation();

  function renderTab({ routeName, labelKey, icon }: Tab): ReactNode {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return null;
    const isActive = route === state.routes[state.index];

    const selectTab = (): void => {
      const event = emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isActive && !event.defaultPrevented) navigateToTab(route.key);
    };

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={t(labelKey)}
        aria-selected={isActive}
        onPress={selectTab}
        style={styles.tab}
      >
        <View style={[styles.tile, isActive && styles.activeTile]}>
          <Icon
            name={isActive ? icon : `${icon}-outline`}
            color={isActive ? colors.textInverse : colors.textSecondary}
          />
        </View>
        <TabLabel label={t(labelKey)} active={isActive} />
      </Touchable>
    );
  }

  const bottomGap = insets.bottom + spacing.sm;

  return (
    <View style={[styles.container, { paddingBottom: bottomGap }]}>
      <View style={[styles.backdrop, { height: bottomGap + sizes.tabBar / 2 }]} />
      <View style={[styles.background, { bottom: bottomGap }]} />
      <View role="tablist" style={styles.tabGroup}>
        {LEFT_TABS.map(renderTab)}
      </View>
      <Touchable aria-label={t('tabs.logDay')} onPress={() => onCenterPress()} style={styles.tab}>
        <View style={styles.centerButton}>
          <Icon name="add" size="xl" color={colors.primary.onFill} />
        </View>
        <TabLabel label={t('tabs.logDay')} active={false} />
      </Touchable>
      <View role="tablist" style={styles.tabGroup}>
        {RIGHT_TABS.map(renderTab)}
      </View>
    </View>
  );
}

function TabLabel({ label, active }: { label: string; active: boolean }) {
  return (
    <AppText
      variant="small"
      tone={active ? 'default' : 'secondary'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Contains the raised button, because Android ignores touches outside a parent's bounds.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  // Hides the strip of scrolled content between the bar and the bottom edge.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  background: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    height: sizes.tabBar,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  tabGroup: { flex: 2, flexDirection: 'row', height: sizes.tabBar },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  tile: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.surface,
  },
  activeTile: { backgroundColor: colors.text },
  centerButton: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary.fill,
  },
  label: { letterSpacing: -0.4 },
});
