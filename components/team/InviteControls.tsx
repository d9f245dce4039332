import type { Invite } from '@harupum/domain/invite';
import type { Project } from '@harupum/domain/project';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { Row } from '@/components/common/Row';
import { InviteCodeSheet } from '@/components/team/InviteCodeSheet';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useGetInvitesQuery } from '@/store/team/inviteApi';
import { createInvite, revokeProjectInvites } from '@/store/team/teamThunks';

interface InviteControlsProps extends Pick<ButtonProps, 'variant'> {
  project: Project;
}

/** Creates an invite. Earlier codes cannot be displayed again, so they are revoked together. */
export function InviteControls({ project, variant }: InviteControlsProps) {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const { data: validInvites = [] } = useGetInvitesQuery(project.id);
  const [invite, setInvite] = useState<Invite | null>(null);
  const [openNewInvite, isCreating] = useAction(async () =>
    setInvite(await dispatch(createInvite(project.id))),
  );

  async function revokeAllInvites(): Promise<void> {
    await dispatch(revokeProjectInvites(project.id));
    toast.success(t('revokeAll.done'));
  }

  return (
    <Column gap="none">
      <Button
        variant={variant}
        icon="person-add"
        label={t('invite.action')}
        loading={isCreating}
        onPress={openNewInvite}
      />
      {validInvites.length > 0 && (
        <Row justify="space-between" wrap>
          <AppText variant="caption" tone="secondary">
            {t('invite.validCount', { count: validInvites.length })}
          </AppText>
          <ConfirmButton
            variant="plain"
            compact
            label={t('revokeAll.action')}
            disabled={isCreating}
            confirmation={{
              title: t('revokeAll.title'),
              message: t('revokeAll.message'),
              confirmLabel: t('revokeAll.confirm'),
              destructive: true,
            }}
            onConfirm={revokeAllInvites}
          />
        </Row>
      )}
      {invite && (
        <InviteCodeSheet
          invite={invite}
          projectName={project.name}
          onClose={() => setInvite(null)}
        />
      )}
    </Column>
  );
}
