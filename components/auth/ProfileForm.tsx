import { profileSchema } from '@harupum/domain/account';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestTrades } from '@/components/auth/suggestTrades';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { Screen } from '@/components/common/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { selectAccount } from '@/store/account/accountSelectors';
import { saveAccount } from '@/store/account/accountThunks';
import { getChangedFields } from '@/utils/getChangedFields';

interface ProfileFormProps {
  title: string;
  introduction?: string;
  submitLabel: string;
  showBackButton?: boolean;
  onSaved?: () => void;
  /** Rendered inside the form, under the fields. */
  children?: ReactNode;
}

/** A screen that edits the signed-in user's name and trade. */
export function ProfileForm({
  introduction,
  submitLabel,
  onSaved,
  children,
  ...screenProps
}: ProfileFormProps) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const language = useDisplayLanguage();
  const account = useAppSelector(selectAccount);
  const [initialValues] = useState({ name: account?.name ?? '', trade: account?.trade ?? '' });

  const form = useSchemaForm({
    schema: profileSchema,
    initialValues,
    onSubmit: async (profile) => {
      await dispatch(saveAccount(getChangedFields(initialValues, profile)));
      onSaved?.();
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen {...screenProps} footer={<SubmitButton label={submitLabel} />}>
        {introduction ? <AppText tone="secondary">{introduction}</AppText> : null}
        <Card gap="lg">
          <TextField
            name="name"
            label={t('profile.name')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <TextField
            name="trade"
            label={t('profile.trade')}
            placeholder={t('profile.tradePlaceholder')}
            optional
          />
          <ChipGroup
            label={t('profile.suggestions')}
            options={suggestTrades(form.values.trade, language).map((label) => ({
              value: label,
              label,
            }))}
            value={form.values.trade}
            onChange={(trade) => void form.setFieldValue('trade', trade)}
          />
        </Card>
        {children}
      </Screen>
    </FormikProvider>
  );
}
