import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/CountBadge';
import { OverflowIndicator } from '@/components/common/OverflowIndicator';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

const TAB_PADDING = spacing.sm;
const SCROLL_EVENT_INTERVAL_MS = 16;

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
  const [trackWidth, setTrackWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const selectedOffset = tabOffsets[selectedValue] ?? 0;
  const rightOverflow = contentWidth - trackWidth - scrollOffset;

  useEffect(() => {
    // The margin keeps the previous tab reachable.
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 2 * sizes.touchTarget) });
  }, [selectedOffset]);

  return (
    <View
      style={styles.track}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setContentWidth(width)}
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
      {scrollOffset > TAB_PADDING && <OverflowIndicator edge="left" color={colors.hairline} />}
      {rightOverflow > TAB_PADDING && <OverflowIndicator edge="right" color={colors.hairline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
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
    paddingHorizontal: TAB_PADDING,
    borderRadius: radii.md,
  },
  selectedTab: { backgroundColor: colors.surface, ...shadows.card },
});
