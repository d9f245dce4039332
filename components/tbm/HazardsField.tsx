import { MAX_HAZARDS_PER_REPORT } from '@harupum/domain/limits';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import { Column } from '@/components/common/Column';
import { FieldError } from '@/components/common/form/FieldError';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { TextBox } from '@/components/common/form/TextBox';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { HAZARD_TYPES, toggleSuggestion } from '@/components/tbm/hazardSuggestions';
import { useFormField } from '@/hooks/useFormField';
import type { TbmDraft } from '@/store/tbm/tbmThunks';

export function HazardsField() {
  const { t } = useTranslation('tbm');
  const { values, setValues } = useFormikContext<TbmDraft>();
  const { value: hazards, error, setValue: setHazards } = useFormField<string[]>('hazards');
  const isFull = hazards.length >= MAX_HAZARDS_PER_REPORT;
  const hint = isFull
    ? t('form.hazardLimit', { limit: MAX_HAZARDS_PER_REPORT })
    : t('form.hazardsHint');

  return (
    <FieldFrame label={t('hazards')} hint={hint} error={error}>
      <Row wrap>
        {HAZARD_TYPES.map((type) => {
          const hazard = t(`suggestions.${type}.hazard`);
          const measure = t(`suggestions.${type}.measure`);
          const isSelected = hazards.includes(hazard);
          return (
            <Chip
              key={type}
              role="checkbox"
              label={t(`suggestions.${type}.label`)}
              selected={isSelected}
              disabled={isFull && !isSelected}
              onPress={() =>
                void setValues({ ...values, ...toggleSuggestion(values, { hazard, measure }) })
              }
            />
          );
        })}
        <Chip
          icon="add"
          label={t('form.addHazard')}
          disabled={isFull}
          onPress={() => setHazards([...hazards, ''])}
        />
      </Row>
      {hazards.map((_hazard, index) => (
        <HazardRow
          key={index}
          index={index}
          onRemove={() => setHazards(hazards.filter((_row, rowIndex) => rowIndex !== index))}
        />
      ))}
    </FieldFrame>
  );
}

function HazardRow({ index, onRemove }: { index: number; onRemove: () => void }) {
  const { t } = useTranslation('tbm');
  const { value, error, setValue, markTouched } = useFormField<string>(`hazards.${index}`);
  const number = index + 1;

  return (
    <>
      <Row gap="none">
        <Column fill>
          <TextBox
            label={t('form.hazard', { number })}
            value={value}
            autoFocus={value === ''}
            invalid={error !== undefined}
            onChangeText={setValue}
            onBlur={markTouched}
          />
        </Column>
        <IconButton
          icon="close"
          tone="neutral"
          label={t('form.removeHazard', { number })}
          onPress={onRemove}
        />
      </Row>
      {error ? <FieldError message={error} /> : null}
    </>
  );
}
