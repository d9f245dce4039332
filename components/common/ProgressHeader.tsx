import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';

interface ProgressHeaderProps {
  title: string;
  /** States `value` of `max` in words. */
  label: string;
  value: number;
  max: number;
}

export function ProgressHeader({ title, label, value, max }: ProgressHeaderProps) {
  const tone = value === max ? 'success' : 'primary';

  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <AppText variant="bodyBold" role="heading">
          {title}
        </AppText>
        <AppText variant="label" tone={tone} tabular aria-live="polite">
          {label}
        </AppText>
      </Row>
      <ProgressBar value={value} max={max} label={title} tone={tone} />
    </Column>
  );
}
