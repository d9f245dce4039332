import { getStringAsync } from 'expo-clipboard';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { Screen } from '@/components/common/Screen';
import { useAction } from '@/hooks/useAction';

export function InviteCodeStep({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation('team');
  const { setFieldValue, submitForm } = useFormikContext();
  const [pasteCode] = useAction(async () => {
    const clipboardText = await getStringAsync();
    if (clipboardText) await setFieldValue('inviteCode', clipboardText);
    await submitForm();
  });

  return (
    <Screen title={t('join.title')} footer={<SubmitButton label={t('join.findTeam')} />}>
      <Card>
        <TextField
          name="inviteCode"
          label={t('invite.code')}
          hint={t('join.codeHint')}
          placeholder={t('join.codePlaceholder')}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          // The one keyboard type that opens a Latin layout instead of Hangul on both platforms.
          keyboardType="email-address"
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        <Button
          variant="tinted"
          compact
          icon="clipboard-outline"
          label={t('join.paste')}
          onPress={pasteCode}
        />
      </Card>
    </Screen>
  );
}
