import { expenseCategorySchema } from '@harupum/domain/expense';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/common/Column';
import { FieldPair } from '@/components/common/form/FieldPair';
import { MoneyField } from '@/components/common/form/MoneyField';
import { PickerField } from '@/components/common/form/PickerField';
import { TextField } from '@/components/common/form/TextField';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';

interface ExpenseRowFieldsProps {
  index: number;
  autoFocus: boolean;
  onRemove: () => void;
}

export function ExpenseRowFields({ index, autoFocus, onRemove }: ExpenseRowFieldsProps) {
  const { t } = useTranslation('expenses');
  const name = `expenses.${index}`;
  const categoryOptions = expenseCategorySchema.options.map((category) => ({
    value: category,
    label: t(`categories.${category}`),
  }));

  return (
    <Column>
      <FieldPair>
        <PickerField name={`${name}.category`} label={t('category')} options={categoryOptions} />
        <MoneyField name={`${name}.amountKrw`} label={t('amount')} autoFocus={autoFocus} />
      </FieldPair>
      <Row align="flex-end">
        <Column fill>
          <TextField
            name={`${name}.memo`}
            label={t('memo')}
            placeholder={t('memoPlaceholder')}
            optional
          />
        </Column>
        <IconButton
          icon="trash-outline"
          tone="neutral"
          label={t('remove', { position: index + 1 })}
          onPress={onRemove}
        />
      </Row>
    </Column>
  );
}
