import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { DocumentNotFound } from '@/components/documents/DocumentNotFound';
import { DocumentViewer } from '@/components/documents/DocumentViewer';
import { useAppSelector } from '@/hooks/useAppStore';
import { getDocumentFile } from '@/store/documents/documentFiles';
import { selectDocument } from '@/store/documents/documentSelectors';

export default function DocumentScreen() {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useAppSelector((state) => selectDocument(state, id));

  if (document) return <DocumentViewer key={getDocumentFile(document).name} document={document} />;
  return (
    <Screen title={t('notFound.screenTitle')}>
      <DocumentNotFound key={id} />
    </Screen>
  );
}
