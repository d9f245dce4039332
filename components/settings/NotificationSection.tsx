import { notificationSettingsSchema, type NotificationSettings } from '@harupum/domain/account';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { SwitchRow } from '@/components/common/form/SwitchRow';
import { Section } from '@/components/common/Section';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { REMINDER_DELAY_HOURS } from '@/hooks/useClockOutReminder';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { saveAccount } from '@/store/account/accountThunks';

const SETTING_NAMES = notificationSettingsSchema.keyof().options;

export function NotificationSection({ settings }: { settings: NotificationSettings }) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { permission, requestPermission } = useNotificationPermission();
  const [saveSettings] = useAction((notificationSettings: Partial<NotificationSettings>) =>
    dispatch(saveAccount({ notificationSettings })),
  );

  return (
    <Section title={t('notifications.title')}>
      {permission !== null && permission !== 'granted' && (
        <Banner
          icon="notifications-off"
          message={t('notifications.blocked')}
          action={{ label: t(`notifications.allow.${permission}`), onPress: requestPermission }}
        />
      )}
      <Card>
        {SETTING_NAMES.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <SwitchRow
              label={t(`notifications.labels.${name}`)}
              hint={t(`notifications.hints.${name}`, { hours: REMINDER_DELAY_HOURS })}
              value={settings[name]}
              onChange={(isEnabled) => saveSettings({ [name]: isEnabled })}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
