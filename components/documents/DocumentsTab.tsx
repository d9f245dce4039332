import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { List } from '@/components/common/List';
import { CompanyRow } from '@/components/company/CompanyRow';
import { DocumentCard } from '@/components/documents/DocumentCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectProjectDocuments } from '@/store/documents/documentSelectors';

export function DocumentsTab({ project }: { project: Project }) {
  const { t } = useTranslation('documents');
  const refresh = useSyncRefresh();
  const documents = useAppSelector((state) => selectProjectDocuments(state, project.id));

  return (
    <List
      {...refresh}
      data={documents}
      keyExtractor={(document) => document.id}
      renderItem={({ item }) => <DocumentCard document={item} />}
      header={
        <Card>
          <CompanyRow project={project} caption={t('privacyNote')} />
        </Card>
      }
      emptyState={
        <EmptyState
          icon="document-text-outline"
          tone="accent"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            icon: 'refresh',
            onPress: refresh.onRefresh,
            loading: refresh.isRefreshing,
          }}
        />
      }
    />
  );
}
