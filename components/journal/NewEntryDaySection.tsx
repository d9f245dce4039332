import { isActiveProject, type Project } from '@harupum/domain/project';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/form/DateField';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { PickerBox } from '@/components/common/form/PickerBox';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import type { EntryFormValues } from '@/store/journal/entryFormSchema';
import { getLastJournalDate } from '@/store/projects/getLastJournalDate';
import { selectInitialWage, selectProjects } from '@/store/projects/projectSelectors';
import type { RootState } from '@/store/types';
import { formatNumber } from '@/utils/format';

/** The project and the date of a new entry. */
export function NewEntryDaySection({ project }: { project: Project }) {
  const { t } = useTranslation('journal');
  const store = useStore<RootState>();
  const today = useToday();
  const { values, initialValues, setValues } = useFormikContext<EntryFormValues>();
  const projectOptions = useAppSelector(selectProjects)
    .filter((option) => isActiveProject(option) || option.id === initialValues.projectId)
    .map(({ id, name }) => ({ value: id, label: name }));

  function getWageText(projectId: string): string {
    return formatNumber(selectInitialWage(store.getState(), projectId) ?? 0);
  }

  function changeProject(projectId: string): void {
    const isWageEdited = values.wageKrw !== getWageText(values.projectId);
    void setValues({
      ...values,
      projectId,
      wageKrw: isWageEdited ? values.wageKrw : getWageText(projectId),
    });
  }

  return (
    <Card gap="lg">
      <FieldFrame label={t('entry.project')}>
        <PickerBox
          label={t('entry.project')}
          options={projectOptions}
          value={values.projectId}
          onChange={changeProject}
        />
      </FieldFrame>
      <DateField
        name="date"
        label={t('entry.date')}
        maximumDate={getLastJournalDate(project, today)}
      />
    </Card>
  );
}
