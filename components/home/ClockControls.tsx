import type { Attendance } from '@harupum/domain/attendance';
import type { Project } from '@harupum/domain/project';
import { useState } from 'react';

import { ClockButton } from '@/components/attendance/ClockButton';
import { ClockOutSummarySheet } from '@/components/attendance/ClockOutSummarySheet';
import { Column } from '@/components/common/Column';
import { ProjectSwitcher } from '@/components/home/ProjectSwitcher';
import type { DayKey } from '@/store/journal/dayRecords';

interface ClockControlsProps {
  project: Project;
  openAttendance: Attendance | undefined;
  onClockedIn: (attendanceId: string) => void;
}

/** Home's footer. It is pinned, so the button keeps its position however many cards Home has. */
export function ClockControls({ project, openAttendance, onClockedIn }: ClockControlsProps) {
  const [summaryDayKey, setSummaryDayKey] = useState<DayKey | null>(null);

  return (
    <Column gap="none">
      <ProjectSwitcher project={project} isClockedIn={openAttendance !== undefined} />
      <ClockButton
        projectId={project.id}
        openAttendance={openAttendance}
        onClockedIn={onClockedIn}
        onClockedOut={setSummaryDayKey}
      />
      {summaryDayKey && (
        <ClockOutSummarySheet dayKey={summaryDayKey} onClose={() => setSummaryDayKey(null)} />
      )}
    </Column>
  );
}
