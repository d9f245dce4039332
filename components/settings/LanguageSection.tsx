import type { Language } from '@harupum/domain/account';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Section } from '@/components/common/Section';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { saveLanguage } from '@/store/account/accountThunks';
import { selectPreferences } from '@/store/preferences/preferencesSelectors';

const LANGUAGE_CHOICES: (Language | null)[] = [null, 'ko', 'en'];

export function LanguageSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { language } = useAppSelector(selectPreferences);
  const [changeLanguage] = useAction((choice: Language | null) => dispatch(saveLanguage(choice)));

  return (
    <Section title={t('language.title')}>
      <Card>
        <ChipGroup
          label={t('language.title')}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: t(`language.${value ?? 'system'}`),
          }))}
          value={language}
          onChange={changeLanguage}
        />
      </Card>
    </Section>
  );
}
