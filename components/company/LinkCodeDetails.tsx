import { formatInviteCode } from '@harupum/domain/invite';
import type { LinkCode } from '@harupum/domain/linkCode';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { colors, radii, spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';

export function LinkCodeDetails({ linkCode }: { linkCode: LinkCode }) {
  const { t } = useTranslation('company');
  const { formatDateTime } = useFormat();
  const code = formatInviteCode(linkCode.code);
  const [copyCode] = useAction(async () => {
    await setStringAsync(code);
    toast.success(t('code.copied'));
  });

  return (
    <>
      <AppText tone="secondary">{t('code.message')}</AppText>
      <Column gap="xs" style={styles.codePanel}>
        <AppText variant="display" tone="accent" align="center" tabular selectable>
          {code}
        </AppText>
        <AppText variant="caption" tone="secondary" align="center">
          {t('code.validUntil', { dateTime: formatDateTime(linkCode.expiresAt) })}
        </AppText>
      </Column>
      <Button variant="tinted" icon="copy-outline" label={t('code.copy')} onPress={copyCode} />
    </>
  );
}

const styles = StyleSheet.create({
  codePanel: { padding: spacing.xl, borderRadius: radii.lg, backgroundColor: colors.accent.tint },
});
