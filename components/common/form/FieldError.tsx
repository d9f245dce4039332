import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { colors } from '@/constants/theme';

export function FieldError({ message }: { message: string }) {
  return (
    <Row gap="xs" align="flex-start" accessible role="alert">
      <Icon name="alert-circle" color={colors.danger.text} />
      <AppText variant="caption" tone="danger">
        {message}
      </AppText>
    </Row>
  );
}
