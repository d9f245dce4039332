import { isAcknowledgeable, isUnread, type CompanyDocument } from '@harupum/domain/document';
import { getWorkDate } from '@harupum/domain/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { DOCUMENT_ICONS } from '@/components/documents/documentIcons';
import { useFormat } from '@/hooks/useFormat';

export function DocumentCard({ document }: { document: CompanyDocument }) {
  const { t } = useTranslation('documents');
  const { formatDate, formatPeriod } = useFormat();

  return (
    <Card onPress={() => router.push({ pathname: '/document/[id]', params: { id: document.id } })}>
      <ListRow
        icon={DOCUMENT_ICONS[document.type]}
        tone="accent"
        title={t(`types.${document.type}`)}
        subtitle={formatPeriod(document.period)}
        trailing={<Icon name="chevron-forward" />}
      />
      <Divider />
      <Row wrap justify="space-between">
        <AppText variant="caption" tone="secondary">
          {t('issuedOn', { date: formatDate(getWorkDate(document.issuedAt)) })}
        </AppText>
        <Row wrap gap="xs">
          {isUnread(document) && <StatusChip icon="ellipse" tone="danger" label={t('unread')} />}
          {isAcknowledgeable(document) &&
            (document.acknowledgedAt === null ? (
              <StatusChip icon="alert-circle" tone="warning" label={t('acknowledgement.needed')} />
            ) : (
              <StatusChip
                icon="checkmark-circle"
                tone="success"
                label={t('acknowledgement.done')}
              />
            ))}
        </Row>
      </Row>
    </Card>
  );
}
