import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { FieldError } from '@/components/common/form/FieldError';
import { Row } from '@/components/common/Row';

interface FieldLabelProps {
  label: string;
  hint?: string;
  /** Marks the label. The schema decides whether an empty value is valid. */
  optional?: boolean;
}

export interface FieldProps extends FieldLabelProps {
  /** The path of the value in the form. */
  name: string;
}

interface FieldFrameProps extends FieldLabelProps {
  error?: string;
  children: ReactNode;
}

/** Renders the label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, optional = false, error, children }: FieldFrameProps) {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <Row gap="xs" wrap>
        <AppText variant="label">{label}</AppText>
        {optional && (
          <AppText variant="caption" tone="secondary">
            {t('optionalLabel')}
          </AppText>
        )}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
