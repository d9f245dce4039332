import type { InvitePreview } from '@harupum/domain/invite';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FigureRow } from '@/components/common/FigureRow';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { VisibilityNotice } from '@/components/team/VisibilityNotice';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { joinTeam } from '@/store/team/teamThunks';

interface InvitePreviewStepProps {
  code: string;
  preview: InvitePreview;
  onChangeCode: () => void;
}

export function InvitePreviewStep({ code, preview, onChangeCode }: InvitePreviewStepProps) {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const { projectId, projectName, leaderName, memberCount, companyName, isMember } = preview;

  function openProject(): void {
    router.replace({ pathname: '/project/[id]', params: { id: projectId, tab: 'team' } });
  }

  const [confirmJoin, isJoining] = useAction(async () => {
    await dispatch(joinTeam(code));
    toast.success(t('join.done'));
    openProject();
  });

  const footer = isMember ? (
    <Button label={t('join.openProject')} onPress={openProject} />
  ) : (
    <Button label={t('join.confirm')} loading={isJoining} onPress={confirmJoin} />
  );

  return (
    <Screen title={t('join.title')} footer={footer}>
      <Card>
        <ListRow
          icon="construct"
          title={projectName}
          subtitle={t(isMember ? 'join.alreadyMember' : 'join.question')}
        />
        <FigureRow
          figures={[
            { label: t('roles.leader'), value: leaderName },
            { label: t('join.teamSize'), value: t('join.memberCount', { memberCount }) },
          ]}
        />
      </Card>
      <VisibilityNotice companyName={companyName} />
      <Button
        variant="plain"
        label={t('join.changeCode')}
        disabled={isJoining}
        onPress={onChangeCode}
      />
    </Screen>
  );
}
