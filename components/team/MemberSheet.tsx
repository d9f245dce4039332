import type { Membership } from '@harupum/domain/membership';
import { getWorkDate } from '@harupum/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { endMembership, transferLeaderRole } from '@/store/team/teamThunks';

type MemberAction = 'transfer' | 'remove';

interface MemberSheetProps {
  member: Membership;
  onClose: () => void;
}

/** The leader's actions on another member. */
export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const { formatFullDate } = useFormat();
  const [selectedAction, setSelectedAction] = useState<MemberAction | null>(null);
  const { name } = member;

  async function runAction(action: MemberAction): Promise<void> {
    if (action === 'transfer') await dispatch(transferLeaderRole(member));
    else await dispatch(endMembership(member));
    onClose();
    toast.success(t(`${action}.done`, { name }));
  }

  const footer = (
    <>
      <Button
        variant="tinted"
        icon="flag-outline"
        label={t('transfer.action')}
        onPress={() => setSelectedAction('transfer')}
      />
      <Button
        variant="dangerTinted"
        icon="person-remove-outline"
        label={t('remove.action')}
        onPress={() => setSelectedAction('remove')}
      />
    </>
  );

  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      <ListRow
        leading={<Avatar name={name} tone="neutral" />}
        title={member.trade || t('roles.member')}
        subtitle={t('joinedOn', { date: formatFullDate(getWorkDate(member.joinedAt)) })}
      />
      {selectedAction && (
        <ConfirmSheet
          destructive={selectedAction === 'remove'}
          title={t(`${selectedAction}.title`, { name })}
          message={t(`${selectedAction}.message`)}
          confirmLabel={t(`${selectedAction}.confirm`)}
          onConfirm={() => runAction(selectedAction)}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </Sheet>
  );
}
