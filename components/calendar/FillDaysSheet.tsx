import type { Project } from '@harupum/domain/project';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { UnitsSheet } from '@/components/calendar/UnitsSheet';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { fillDays, undoFillDays } from '@/store/calendar/calendarThunks';
import type { DayKey } from '@/store/journal/dayRecords';

const UNDO_TIMEOUT_MS = 8000;

interface FillDaysSheetProps {
  dates: string[];
  projects: Project[];
  initialProject: Project;
  onFilled: () => void;
  onClose: () => void;
}

export function FillDaysSheet({
  dates,
  initialProject,
  onFilled,
  ...sheetProps
}: FillDaysSheetProps) {
  const { t } = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const [project, setProject] = useState(initialProject);

  const [undoFill] = useAction(async (dayKeys: DayKey[], toastId: string | number) => {
    await dispatch(undoFillDays(dayKeys));
    toast.dismiss(toastId);
  });
  const [saveUnits] = useAction(async (workUnits: number) => {
    const dayKeys = dates.map((date) => ({ projectId: project.id, date }));
    const filledDayKeys = await dispatch(fillDays(dayKeys, workUnits));
    onFilled();
    const toastId = toast.success(t('fill.saved', { count: filledDayKeys.length }), {
      duration: UNDO_TIMEOUT_MS,
      action: { label: t('fill.undo'), onClick: () => undoFill(filledDayKeys, toastId) },
    });
  });

  return (
    <UnitsSheet
      {...sheetProps}
      title={t('fill.title', { count: dates.length })}
      project={project}
      onChangeProject={setProject}
      onSelectUnits={saveUnits}
    />
  );
}
