import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/common/form/TextField';
import { formatMoneyInput } from '@/utils/formatMoneyInput';

/** The form value is the typed text: initialize it with `formatNumber`, parse it with `moneyTextSchema`. */
export function MoneyField(props: Omit<TextFieldProps, 'formatText' | 'suffix' | 'keyboardType'>) {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      keyboardType="number-pad"
      suffix={t('currencyUnit')}
      formatText={formatMoneyInput}
    />
  );
}
