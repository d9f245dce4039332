import { MIN_INSURED_DAY_COUNT } from '@harupum/domain/deductions';
import { paySettingsSchema, type PaySettings } from '@harupum/domain/paySettings';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ChipsField } from '@/components/common/form/ChipsField';
import { SwitchField } from '@/components/common/form/SwitchField';
import { Section } from '@/components/common/Section';

/** The tax and insurance fields of the pay settings form. */
export function DeductionsSection({ deductionMode }: Pick<PaySettings, 'deductionMode'>) {
  const { t } = useTranslation('pay');

  return (
    <Section title={t('settings.deductions')}>
      <Card>
        <AppText variant="caption" tone="secondary">
          {t('settings.deductionsHint')}
        </AppText>
        <ChipsField
          name="deductionMode"
          label={t('settings.deductionMode')}
          hint={t(`settings.deductionModeHints.${deductionMode}`)}
          options={paySettingsSchema.shape.deductionMode.options.map((value) => ({
            value,
            label: t(`settings.deductionModes.${value}`),
          }))}
        />
        <Divider />
        <SwitchField name="employmentInsurance" label={t('deductions.employmentInsurance')} />
        <SwitchField
          name="nationalPension"
          label={t('deductions.nationalPension')}
          hint={t('settings.pensionHint', { dayCount: MIN_INSURED_DAY_COUNT })}
        />
        <SwitchField
          name="healthInsurance"
          label={t('deductions.healthInsurance')}
          hint={t('settings.healthHint', { dayCount: MIN_INSURED_DAY_COUNT })}
        />
      </Card>
    </Section>
  );
}
