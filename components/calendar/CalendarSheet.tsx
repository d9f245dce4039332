import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DaySheet } from '@/components/calendar/DaySheet';
import { FillDaysSheet } from '@/components/calendar/FillDaysSheet';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProjectsForDates } from '@/store/calendar/calendarSelectors';
import type { FilledDay } from '@/store/calendar/calendarThunks';

interface CalendarSheetProps {
  period: string;
  /** One tapped date, or the selected dates when `isFilling`. */
  dates: string[];
  isFilling: boolean;
  /** Omit to let the user choose the project. */
  project?: Project;
  onFilled: (filledDays: FilledDay[]) => void;
  onClose: () => void;
}

/** Chooses the sheet that logs `dates`, and the projects that it offers. */
export function CalendarSheet({
  period,
  dates,
  isFilling,
  project,
  onFilled,
  onClose,
}: CalendarSheetProps) {
  const { t } = useTranslation(['calendar', 'projects']);
  const availableProjects = useAppSelector((state) => selectProjectsForDates(state, period, dates));
  const projects = project ? [project] : availableProjects;
  const [initialProject] = projects;
  const [date] = dates;

  function openProjectForm(): void {
    onClose();
    router.push('/project/new');
  }

  if (!initialProject) {
    return (
      <Sheet
        title={t('noProject.title')}
        onClose={onClose}
        footer={<Button label={t('projects:create')} icon="add" onPress={openProjectForm} />}
      >
        <AppText tone="secondary">{t('noProject.message')}</AppText>
      </Sheet>
    );
  }
  const sheetProps = { projects, initialProject, onClose };
  if (date && !isFilling) return <DaySheet {...sheetProps} date={date} />;
  return <FillDaysSheet {...sheetProps} dates={dates} onFilled={onFilled} />;
}
