import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

interface SelectionHeaderProps {
  period: string;
  selectedCount: number;
  onCancel: () => void;
  onNext: () => void;
}

/** Replaces the month switcher while the user selects the days to fill. */
export function SelectionHeader({ period, selectedCount, onCancel, onNext }: SelectionHeaderProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const month = useFormat().formatMonth(period);

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="close" label={t('common:cancel')} onPress={onCancel} />
      <Column fill>
        <AppText variant="bodyBold" aria-live="polite">
          {selectedCount === 0
            ? t('fill.prompt', { month })
            : t('fill.selectedCount', { month, count: selectedCount })}
        </AppText>
      </Column>
      <Button
        label={t('fill.next')}
        icon="checkmark"
        compact
        disabled={selectedCount === 0}
        onPress={onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingRight: spacing.xs } });
