import type { Membership } from '@harupum/domain/membership';
import type { Project } from '@harupum/domain/project';
import { canEditTeamContent } from '@harupum/domain/teamContent';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { MemberAttendanceChips } from '@/components/team/MemberAttendanceChips';

interface MemberCardProps {
  member: Membership;
  project: Project;
  isOwn: boolean;
  onPress?: () => void;
}

export function MemberCard({ member, project, isOwn, onPress }: MemberCardProps) {
  const { t } = useTranslation('team');
  const { name, trade, role, latestAttendance } = member;

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={name} tone={role === 'leader' ? 'primary' : 'neutral'} />
        <Column gap="xs" fill>
          <Row wrap align="baseline">
            <AppText variant="bodyBold">{isOwn ? t('ownName', { name }) : name}</AppText>
            <AppText variant="caption" tone={role === 'leader' ? 'primary' : 'secondary'}>
              {compact([t(`roles.${role}`), trade]).join(' · ')}
            </AppText>
          </Row>
          {canEditTeamContent(project) && (
            <MemberAttendanceChips
              attendance={latestAttendance}
              hasSitePoint={project.siteLat !== null}
            />
          )}
        </Column>
        {onPress && <Icon name="chevron-forward" />}
      </Row>
    </Card>
  );
}
