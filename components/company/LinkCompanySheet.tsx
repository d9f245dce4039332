import { formatInviteCode } from '@harupum/domain/invite';
import type { LinkCode } from '@harupum/domain/linkCode';
import type { Project } from '@harupum/domain/project';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { LinkCodeDetails } from '@/components/company/LinkCodeDetails';
import { LinkExplanation } from '@/components/company/LinkExplanation';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { createLinkCode } from '@/store/company/companyThunks';

/** Explains what a link discloses, then displays the code that the leader creates. */
export function LinkCompanySheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useTranslation('company');
  const { formatDateTime } = useFormat();
  const { sharing } = useDeviceServices();
  const dispatch = useAppDispatch();
  const [linkCode, setLinkCode] = useState<LinkCode | null>(null);

  const [requestCode, isRequesting] = useAction(async () => {
    setLinkCode(await dispatch(createLinkCode(project.id)));
  });
  const [shareCode] = useAction(({ code, expiresAt }: LinkCode) =>
    sharing.shareMessage(
      t('code.shareMessage', {
        projectName: project.name,
        code: formatInviteCode(code),
        dateTime: formatDateTime(expiresAt),
      }),
    ),
  );

  const footer = linkCode ? (
    <Button icon="share-outline" label={t('code.share')} onPress={() => shareCode(linkCode)} />
  ) : (
    <Button label={t('link.create')} loading={isRequesting} onPress={requestCode} />
  );

  return (
    <Sheet title={linkCode ? t('code.title') : t('link.title')} footer={footer} onClose={onClose}>
      {linkCode ? <LinkCodeDetails linkCode={linkCode} /> : <LinkExplanation />}
    </Sheet>
  );
}
