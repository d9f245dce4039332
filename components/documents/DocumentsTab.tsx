import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { List } from '@/components/common/List';
import { Row } from '@/components/common/Row';
import { DocumentCard } from '@/components/documents/DocumentCard';
import { useRefreshAction } from '@/components/sync/useRefreshAction';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectProjectDocuments } from '@/store/documents/documentSelectors';

export function DocumentsTab({ project }: { project: Project }) {
  const { t } = useTranslation('documents');
  const refresh = useSyncRefresh();
  const refreshAction = useRefreshAction();
  const documents = useAppSelector((state) => selectProjectDocuments(state, project.id));

  return (
    <List
      {...refresh}
      data={documents}
      keyExtractor={(document) => document.id}
      renderItem={({ item }) => <DocumentCard document={item} />}
      header={
        <Row>
          <Icon name="lock-closed" size="sm" />
          <AppText variant="caption" tone="secondary">
            {t('privacyNote')}
          </AppText>
        </Row>
      }
      emptyState={
        <EmptyState
          icon="document-text-outline"
          tone="accent"
          title={t('empty.title')}
          message={t('empty.message')}
          action={refreshAction}
        />
      }
    />
  );
}
