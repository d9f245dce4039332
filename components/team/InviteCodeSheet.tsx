import { formatInviteCode, type Invite } from '@harupum/domain/invite';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { toast } from 'sonner-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { colors, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { revokeInvite } from '@/store/team/teamThunks';

const QR_CODE_SIZE = 168;

interface InviteCodeSheetProps {
  invite: Invite;
  projectName: string;
  onClose: () => void;
}

export function InviteCodeSheet({ invite, projectName, onClose }: InviteCodeSheetProps) {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const { sharing } = useDeviceServices();
  const { formatDateTime } = useFormat();
  const code = formatInviteCode(invite.code);

  const [shareLink] = useAction(() =>
    sharing.shareMessage(t('invite.message', { projectName, code, url: invite.url })),
  );
  const [copyCode] = useAction(async () => {
    await setStringAsync(code);
    toast.success(t('invite.copied'));
  });

  async function revokeCode(): Promise<void> {
    await dispatch(revokeInvite(invite.code));
    onClose();
    toast.success(t('revoke.done'));
  }

  return (
    <Sheet
      title={t('invite.code')}
      onClose={onClose}
      footer={<Button icon="share-social" label={t('invite.share')} onPress={shareLink} />}
    >
      <Column gap="none" align="center">
        <AppText variant="display" tabular selectable style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" tone="secondary" align="center">
          {t('invite.validUntil', { dateTime: formatDateTime(invite.expiresAt) })}
        </AppText>
        <View accessible role="img" aria-label={t('invite.qrCode')} style={styles.qrCode}>
          <QRCode value={invite.url} size={QR_CODE_SIZE} color={colors.text} />
        </View>
        <AppText variant="caption" tone="secondary" align="center">
          {t('invite.scanHint')}
        </AppText>
      </Column>
      <Row wrap>
        <Button
          variant="tinted"
          compact
          icon="copy-outline"
          label={t('invite.copy')}
          onPress={copyCode}
          style={styles.action}
        />
        <ConfirmButton
          variant="dangerTinted"
          compact
          icon="ban-outline"
          label={t('revoke.action')}
          confirmation={{
            title: t('revoke.title'),
            message: t('revoke.message'),
            confirmLabel: t('revoke.confirm'),
            destructive: true,
          }}
          onConfirm={revokeCode}
          style={styles.action}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.xxs },
  // A scanner needs a blank margin around the code.
  qrCode: { padding: spacing.xl },
  action: { flexGrow: 1 },
});
