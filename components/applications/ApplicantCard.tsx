import type { Application, Decision } from '@harupum/domain/application';
import { getWorkDate } from '@harupum/domain/time';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { ApplicantContactButton } from '@/components/applications/ApplicantContactButton';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { decideApplication } from '@/store/listings/listingThunks';

export function ApplicantCard({ application }: { application: Application }) {
  const { t } = useTranslation('listings');
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const [decision, setDecision] = useState<Decision | null>(null);
  const { applicantName: name, applicantTrade, applicantContact, createdAt } = application;

  async function confirmDecision(status: Decision): Promise<void> {
    await dispatch(decideApplication(application, status));
    toast.success(t(`applicants.${status}.done`, { name }));
  }

  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} tone="neutral" />}
        title={compact([name, applicantTrade]).join(' · ')}
        subtitle={t('applications.appliedOn', { date: formatDate(getWorkDate(createdAt)) })}
      />
      <Column gap="sm">
        {applicantContact !== null && (
          <ApplicantContactButton name={name} contact={applicantContact} />
        )}
        <Row>
          <Button
            variant="dangerTinted"
            compact
            label={t('applicants.declined.action')}
            onPress={() => setDecision('declined')}
            style={styles.button}
          />
          <Button
            compact
            label={t('applicants.accepted.action')}
            onPress={() => setDecision('accepted')}
            style={styles.button}
          />
        </Row>
      </Column>
      {decision && (
        <ConfirmSheet
          title={t(`applicants.${decision}.title`, { name })}
          message={t(`applicants.${decision}.message`)}
          confirmLabel={t(`applicants.${decision}.confirm`)}
          destructive={decision === 'declined'}
          onConfirm={() => confirmDecision(decision)}
          onClose={() => setDecision(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
