import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { Icon, type IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { colors, radii, spacing, type Tone } from '@/constants/theme';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  accent: 'business',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  clockedIn: 'time',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps) {
  const { tint, border, text } = colors[tone];

  return (
    <Row
      wrap
      justify="flex-end"
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <Row align="flex-start" style={styles.content}>
        <Icon name={icon} color={text} />
        <Column gap="xxs" fill accessible aria-live="polite">
          {title ? (
            <AppText variant="label" tone={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption">{message}</AppText>
        </Column>
      </Row>
      {action && <Button {...action} variant="plain" compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.md, borderWidth: 1 },
  // The action wraps below the text when less than `flexBasis` would remain.
  content: { flexGrow: 1, flexBasis: 190 },
  action: { backgroundColor: colors.surface },
});
