import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';

interface SectionProps {
  title: string;
  action?: ButtonAction;
  /** Omit to render the header alone, as a row of a `List`. */
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap={action ? 'xs' : 'md'}>
      <Row justify="space-between" wrap style={!action && styles.headerWithoutAction}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {action && <Button {...action} variant="plain" compact />}
      </Row>
      {children ? <Column>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ headerWithoutAction: { paddingTop: spacing.sm } });
