import type { Membership } from '@harupum/domain/membership';
import { isActiveProject, isProjectLeader, type Project } from '@harupum/domain/project';
import { canEditTeamContent } from '@harupum/domain/teamContent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicantsSection } from '@/components/applications/ApplicantsSection';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { List } from '@/components/common/List';
import { Section } from '@/components/common/Section';
import { InactiveProjectBanner } from '@/components/projects/InactiveProjectBanner';
import { ClockedInSummary } from '@/components/team/ClockedInSummary';
import { InviteControls } from '@/components/team/InviteControls';
import { LeaveTeamButton } from '@/components/team/LeaveTeamButton';
import { MemberCard } from '@/components/team/MemberCard';
import { MemberSheet } from '@/components/team/MemberSheet';
import { TeamTools } from '@/components/team/TeamTools';
import { VisibilityNotice } from '@/components/team/VisibilityNotice';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectUserId } from '@/store/session/sessionSelectors';
import { selectMembersWithAttendance } from '@/store/team/teamSelectors';

/** The Team tab of a team project. */
export function MemberList({ project }: { project: Project }) {
  const { t } = useTranslation('team');
  const refresh = useSyncRefresh();
  const today = useToday();
  const userId = useAppSelector(selectUserId);
  const members = useAppSelector((state) => selectMembersWithAttendance(state, project.id, today));
  const [selectedMember, setSelectedMember] = useState<Membership | null>(null);
  const ownMembership = members.find((member) => member.userId === userId);
  const canManage = canEditTeamContent(project);
  const canLeave = !isProjectLeader(project) && isActiveProject(project);
  const hasTeammates = members.length > 1;

  const header = (
    <>
      <InactiveProjectBanner project={project} />
      <ApplicantsSection project={project} />
      {canManage && (
        <>
          {hasTeammates ? (
            <ClockedInSummary members={members} />
          ) : (
            <Banner icon="people" message={t('noMembers')} />
          )}
          <InviteControls project={project} variant={hasTeammates ? 'tinted' : 'filled'} />
        </>
      )}
      <Section title={t('members', { memberCount: members.length })} />
    </>
  );

  const footer = (
    <>
      <TeamTools project={project} />
      <VisibilityNotice companyName={project.companyName} />
      {canManage && hasTeammates && (
        <AppText variant="caption" tone="secondary" align="center">
          {t('leave.leaderHint')}
        </AppText>
      )}
      {canLeave && ownMembership && <LeaveTeamButton membership={ownMembership} />}
    </>
  );

  return (
    <>
      <List
        {...refresh}
        data={members}
        keyExtractor={(member) => member.userId}
        renderItem={({ item: member }) => (
          <MemberCard
            member={member}
            project={project}
            isOwn={member === ownMembership}
            onPress={
              canManage && member !== ownMembership ? () => setSelectedMember(member) : undefined
            }
          />
        )}
        header={header}
        footer={footer}
        emptyState={null}
      />
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  );
}
