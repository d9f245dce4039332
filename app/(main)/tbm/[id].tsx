import { canEditTeamContent } from '@harupum/domain/teamContent';
import { router, useLocalSearchParams } from 'expo-router';

import { OnlineTbmReport } from '@/components/tbm/OnlineTbmReport';
import { TbmForm } from '@/components/tbm/TbmForm';
import { TbmReportView } from '@/components/tbm/TbmReportView';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProject } from '@/store/projects/projectSelectors';
import { selectTbmReport } from '@/store/tbm/tbmSelectors';

/** The form for the leader's draft, and otherwise the read-only report. */
export default function TbmReportScreen() {
  // `projectId` marks a new report, which the store does not hold yet.
  const { id, projectId = '' } = useLocalSearchParams<{ id: string; projectId?: string }>();
  const report = useAppSelector((state) => selectTbmReport(state, id));
  const project = useAppSelector((state) => selectProject(state, report?.projectId ?? projectId));

  if (project && canEditTeamContent(project) && report?.status !== 'submitted') {
    return (
      <TbmForm
        key={id}
        id={id}
        project={project}
        report={report}
        onSubmitted={() => router.setParams({ projectId: undefined })}
      />
    );
  }
  return report && project ? (
    <TbmReportView key={id} report={report} project={project} />
  ) : (
    <OnlineTbmReport id={id} />
  );
}
