import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { spacing, type Tone } from '@/constants/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} large />
      <Column gap="xs">
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      <Column gap="xs" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="plain" />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  actions: { minWidth: 220, maxWidth: '100%' },
});
