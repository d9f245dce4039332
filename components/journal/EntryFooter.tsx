import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { Row } from '@/components/common/Row';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

interface EntryFooterProps {
  workUnits: number;
  payKrw: number | null;
  disabled: boolean;
}

/** Keeps the pay in view beside Save, whichever field is being edited. */
export function EntryFooter({ workUnits, payKrw, disabled }: EntryFooterProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatMoney, formatUnits } = useFormat();

  return (
    <Row wrap>
      <Column gap="none" accessible aria-live="polite" style={styles.pay}>
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('entry.pay', { units: formatUnits(workUnits) })}
        </AppText>
        <AppText variant="title" tabular>
          {payKrw === null ? '–' : formatMoney(payKrw)}
        </AppText>
      </Column>
      <SubmitButton label={t('common:save')} disabled={disabled} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pay: { minWidth: '50%' },
  button: { flexGrow: 1 },
});
