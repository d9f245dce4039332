import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { sizes, type Tone } from '@/constants/theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates a longer subtitle. */
  maxSubtitleLines?: number;
  icon?: IconName;
  /** The tone of the icon tile. */
  tone?: Tone;
  leading?: ReactNode;
  /** A figure at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Makes the row a button and adds a chevron. */
  onPress?: () => void;
}

/** Has no padding or background of its own; render it inside a `Card` or a `Sheet`. */
export function ListRow({
  title,
  subtitle,
  maxSubtitleLines,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap="xxs" fill>
        <AppText variant="bodyBold">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText variant="bodyBold" align="right" tabular style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {onPress && <Icon name="chevron-forward" />}
    </Row>
  );

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  value: { maxWidth: '55%' },
});
