import type { Project } from '@harupum/domain/project';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { UnitsSheet } from '@/components/calendar/UnitsSheet';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { fillDays, type FilledDay } from '@/store/calendar/calendarThunks';

interface FillDaysSheetProps {
  dates: string[];
  projects: Project[];
  initialProject: Project;
  onFilled: (filledDays: FilledDay[]) => void;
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

  const [saveUnits] = useAction(async (workUnits: number) => {
    const dayKeys = dates.map((date) => ({ projectId: project.id, date }));
    const filledDays = await dispatch(fillDays(dayKeys, workUnits));
    onFilled(filledDays);
    toast.success(t('fill.saved', { count: filledDays.length }));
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
