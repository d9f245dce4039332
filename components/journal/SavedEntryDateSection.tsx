import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/form/DateField';
import { useFormField } from '@/hooks/useFormField';
import { useToday } from '@/hooks/useNow';
import type { MoveViolation } from '@/store/journal/moveEntry';
import { getLastJournalDate } from '@/store/projects/getLastJournalDate';

interface SavedEntryDateSectionProps {
  project: Project;
  savedDate: string;
  moveViolation: MoveViolation | null;
}

/** The date of a saved entry. */
export function SavedEntryDateSection({
  project,
  savedDate,
  moveViolation,
}: SavedEntryDateSectionProps) {
  const { t } = useTranslation('journal');
  const lastDate = getLastJournalDate(project, useToday());
  const { value: date, setValue: setDate } = useFormField<string>('date');

  return (
    <Card>
      <DateField name="date" label={t('entry.date')} maximumDate={lastDate} />
      {date !== savedDate && (
        <Banner
          tone={moveViolation ? 'warning' : 'primary'}
          message={t(`move.${moveViolation ?? 'notice'}`)}
          action={{ label: t('move.undo'), onPress: () => setDate(savedDate) }}
        />
      )}
    </Card>
  );
}
