import { AppText, type TextTone } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { useFormat } from '@/hooks/useFormat';

interface AmountRowProps {
  label: string;
  amountKrw: number;
  isTotal?: boolean;
  amountTone?: TextTone;
}

export function AmountRow({ label, amountKrw, isTotal = false, amountTone }: AmountRowProps) {
  const { formatMoney } = useFormat();
  const variant = isTotal ? 'bodyBold' : 'body';
  // Without the space, the minus sign merges with the stroke of ₩.
  const amountText = amountKrw < 0 ? `− ${formatMoney(-amountKrw)}` : formatMoney(amountKrw);

  return (
    <Row justify="space-between" wrap accessible aria-label={`${label}, ${amountText}`}>
      <AppText variant={variant} tone={isTotal ? 'default' : 'secondary'}>
        {label}
      </AppText>
      <AppText variant={variant} tone={amountTone} tabular>
        {amountText}
      </AppText>
    </Row>
  );
}
