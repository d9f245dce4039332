import { moneyTextSchema, numericTextSchema } from '@harupum/domain/input';
import { paySettingsFieldsSchema } from '@harupum/domain/paySettings';
import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChipsField } from '@/components/common/form/ChipsField';
import { DiscardChangesGuard } from '@/components/common/form/DiscardChangesGuard';
import { MoneyField } from '@/components/common/form/MoneyField';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { SwitchField } from '@/components/common/form/SwitchField';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { DeductionsSection } from '@/components/pay/DeductionsSection';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { selectPaySettings, selectProjectIdsWithPayments } from '@/store/pay/paySelectors';
import { savePaySettings } from '@/store/pay/payThunks';
import { getChangedFields } from '@/utils/getChangedFields';

const paySettingsFormSchema = paySettingsFieldsSchema.extend({
  wageKrw: numericTextSchema.transform((text) => text || null).pipe(moneyTextSchema.nullable()),
});

export function PaySettingsForm({ project }: { project: Project }) {
  const { t } = useTranslation(['pay', 'common']);
  const { formatMoney, formatNumber } = useFormat();
  const dispatch = useAppDispatch();
  const hasPayments = useAppSelector(selectProjectIdsWithPayments).has(project.id);
  // Fixed at mount, so that a field that another phone changes meanwhile is not sent as an edit.
  const [original] = useState(useAppSelector((state) => selectPaySettings(state, project.id)));

  const form = useSchemaForm({
    schema: paySettingsFormSchema,
    initialValues: {
      ...original,
      wageKrw: original.wageKrw === null ? '' : formatNumber(original.wageKrw),
    },
    onSubmit: async (fields) => {
      await dispatch(savePaySettings(project.id, getChangedFields(original, fields)));
      toast.success(t('settings.saved'));
      router.back();
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('settings.title')}
        subtitle={project.name}
        footer={<SubmitButton label={t('common:save')} />}
      >
        <Banner icon="lock-closed" message={t('settings.privacy')} />
        <Card gap="lg">
          <MoneyField
            name="wageKrw"
            label={t('settings.wage')}
            placeholder={formatNumber(project.defaultWageKrw)}
            hint={t('settings.wageHint', { wage: formatMoney(project.defaultWageKrw) })}
            optional
          />
          <ChipsField
            name="payCycle"
            label={t('settings.payCycle')}
            options={paySettingsFieldsSchema.shape.payCycle.options.map((value) => ({
              value,
              label: t(`settings.payCycles.${value}`),
            }))}
          />
        </Card>
        <DeductionsSection deductionMode={form.values.deductionMode} />
        <Card>
          {hasPayments ? (
            <ListRow
              title={t('settings.trackPayments')}
              subtitle={t('settings.trackPaymentsLockedHint')}
            />
          ) : (
            <SwitchField
              name="trackPayments"
              label={t('settings.trackPayments')}
              hint={t('settings.trackPaymentsHint')}
            />
          )}
        </Card>
        <DiscardChangesGuard />
      </Screen>
    </FormikProvider>
  );
}
