import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { DocumentPasswordForm } from '@/components/documents/DocumentPasswordForm';
import type { DocumentFile } from '@/components/documents/useDocumentFile';
import { colors } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';

/** The PDF's pages, its password form, or the progress or the failure of its download. */
export function DocumentPages({ file }: { file: DocumentFile }) {
  const { t } = useTranslation('documents');
  const { PdfView } = useDeviceServices();
  const [handleLoad] = useAction(file.markRendered);
  const [handleError] = useAction(file.discardFile);
  const { state, progress, password } = file;

  if (state.status === 'failed') {
    return <ErrorState error={state.error} onRetry={file.retryDownload} />;
  }
  if (state.status === 'downloading') {
    return (
      <Card>
        <ListRow
          icon="cloud-download-outline"
          title={t('viewer.downloading')}
          value={`${Math.round(progress * 100)}%`}
        />
        <ProgressBar value={progress} max={1} label={t('viewer.downloading')} />
      </Card>
    );
  }
  if (state.status === 'passwordRequired') {
    return (
      <DocumentPasswordForm hasFailed={password !== undefined} onSubmit={file.submitPassword} />
    );
  }
  return (
    <PdfView
      uri={state.uri}
      password={password}
      style={styles.pages}
      onLoad={handleLoad}
      onPasswordRequired={file.requestPassword}
      onError={handleError}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.hairline },
});
