import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { SignOutSheet } from '@/components/settings/SignOutSheet';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title={t('account')}>
      <Card>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('deleteAccount.action')}
          onPress={() => setOpenSheet('delete')}
        />
      </Card>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Section>
  );
}
