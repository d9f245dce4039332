import { findHolidayName } from '@harupum/domain/holidays';
import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { UnitsSheet } from '@/components/calendar/UnitsSheet';
import { Button } from '@/components/common/Button';
import { StatusChip } from '@/components/common/StatusChip';
import { EntryCard } from '@/components/journal/EntryCard';
import { getEntryHref } from '@/components/journal/getEntryHref';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveWorkUnits } from '@/store/journal/journalThunks';

interface DaySheetProps {
  date: string;
  projects: Project[];
  initialProject: Project;
  onClose: () => void;
}

/** Logs or changes one day's units with one tap, and leads to the full entry form. */
export function DaySheet({ date, projects, initialProject, onClose }: DaySheetProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const [project, setProject] = useState(initialProject);
  const { entry } = useAppSelector((state) => selectDayRecords(state, project.id, date));
  const dayKey = { projectId: project.id, date };
  const holidayName = findHolidayName(date);

  const [saveUnits] = useAction(async (workUnits: number) => {
    await dispatch(saveWorkUnits(dayKey, workUnits));
    onClose();
    toast.success(t('common:saved'));
  });

  function openEntryForm(): void {
    onClose();
    router.push(getEntryHref(dayKey));
  }

  return (
    <UnitsSheet
      title={formatDate(date)}
      projects={projects}
      project={project}
      entry={entry}
      onChangeProject={setProject}
      onSelectUnits={saveUnits}
      onClose={onClose}
    >
      {holidayName ? (
        <StatusChip icon="flag" tone="danger" label={t('holiday', { name: holidayName })} />
      ) : null}
      {entry && (
        <EntryCard entry={entry} project={project} onPress={openEntryForm} style={styles.entry} />
      )}
      <Button
        label={t(entry ? 'editDetails' : 'addDetails')}
        icon="create-outline"
        variant="tinted"
        compact
        onPress={openEntryForm}
      />
    </UnitsSheet>
  );
}

const styles = StyleSheet.create({ entry: { backgroundColor: colors.page } });
