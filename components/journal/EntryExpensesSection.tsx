import { moneyTextSchema } from '@harupum/domain/input';
import { MAX_EXPENSES_PER_ENTRY } from '@harupum/domain/limits';
import { sumBy, without } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { ExpenseRowFields } from '@/components/journal/ExpenseRowFields';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useFormField } from '@/hooks/useFormField';
import type { EntryFormValues } from '@/store/journal/entryFormSchema';

export function EntryExpensesSection() {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormat();
  const { createId } = useDeviceServices();
  const { value: rows, setValue: setRows } = useFormField<EntryFormValues['expenses']>('expenses');
  const [addedRowId, setAddedRowId] = useState<string>();
  const totalKrw = sumBy(rows, (row) => moneyTextSchema.safeParse(row.amountKrw).data ?? 0);

  function addRow(): void {
    const id = createId();
    setAddedRowId(id);
    setRows([...rows, { id, category: 'meals', amountKrw: '', memo: '' }]);
  }

  return (
    <Column>
      {rows.length > 0 && (
        <Card gap="lg">
          <Column gap="xxs" accessible>
            <Row justify="space-between" wrap>
              <AppText variant="heading">{t('title')}</AppText>
              <AppText variant="heading" tabular>
                {formatMoney(totalKrw)}
              </AppText>
            </Row>
            <AppText variant="caption" tone="secondary">
              {t('hint')}
            </AppText>
          </Column>
          {rows.map((row, index) => (
            <Fragment key={row.id}>
              <Divider />
              <ExpenseRowFields
                index={index}
                autoFocus={row.id === addedRowId}
                onRemove={() => setRows(without(rows, row))}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {rows.length < MAX_EXPENSES_PER_ENTRY ? (
        <Button variant="tinted" icon="receipt-outline" label={t('add')} onPress={addRow} />
      ) : (
        <AppText variant="caption" tone="secondary" align="center">
          {t('limitHint', { maxCount: MAX_EXPENSES_PER_ENTRY })}
        </AppText>
      )}
    </Column>
  );
}
