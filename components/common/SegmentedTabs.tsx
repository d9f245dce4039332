import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/CountBadge';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

interface SegmentedTab<Value extends string> {
  value: Value;
  label: string;
  badgeCount?: number;
}

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly SegmentedTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Fills its width, and scrolls horizontally when the tabs need more. */
export function SegmentedTabs<Value extends string>({
  tabs,
  value: selectedValue,
  onChange,
}: SegmentedTabsProps<Value>) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = tabOffsets[selectedValue] ?? 0;

  useEffect(() => {
    // The margin keeps the previous tab reachable.
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 2 * sizes.touchTarget) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      <Row role="tablist" gap="none" style={styles.tabList}>
        {tabs.map(({ value, label, badgeCount = 0 }) => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === selectedValue}
            aria-label={badgeCount > 0 ? t('labelWithBadge', { label, badgeCount }) : label}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [value]: layout.x }))
            }
            onPress={() => onChange(value)}
            style={[styles.tab, value === selectedValue && styles.selectedTab]}
          >
            <AppText variant="label" tone={value === selectedValue ? 'primary' : 'secondary'}>
              {label}
            </AppText>
            <CountBadge count={badgeCount} />
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radii.md + spacing.xxs,
    backgroundColor: colors.hairline,
  },
  content: { flexGrow: 1 },
  tabList: { flexGrow: 1, padding: spacing.xxs },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  selectedTab: { backgroundColor: colors.surface, ...shadows.card },
});
