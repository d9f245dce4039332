import { isAcknowledgeable, PDF_MIME_TYPE, type CompanyDocument } from '@harupum/domain/document';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ContractAcknowledgement } from '@/components/documents/ContractAcknowledgement';
import { DocumentPages } from '@/components/documents/DocumentPages';
import { useDocumentFile } from '@/components/documents/useDocumentFile';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectProject } from '@/store/projects/projectSelectors';

export function DocumentViewer({ document }: { document: CompanyDocument }) {
  const { t } = useTranslation(['documents', 'common']);
  const { formatPeriod } = useFormat();
  const { sharing } = useDeviceServices();
  const project = useAppSelector((state) => selectProject(state, document.projectId));
  const file = useDocumentFile(document);
  const { state } = file;
  const title = t(`types.${document.type}`);
  const hasFile = 'uri' in state;

  const [shareDocument] = useAction((uri: string) => {
    const fileName = `${compact([title, document.period, project?.name]).join(' ')}.pdf`;
    return sharing.shareFile({ uri, fileName, mimeType: PDF_MIME_TYPE });
  });

  return (
    <Screen
      title={title}
      subtitle={compact([formatPeriod(document.period), project?.companyName]).join(' · ')}
      scrollable={!hasFile}
      headerAction={
        state.status === 'rendered' && (
          <IconButton
            icon="share-outline"
            label={t('common:share')}
            onPress={() => shareDocument(state.uri)}
          />
        )
      }
      footer={
        hasFile && (
          <>
            <AppText variant="caption" tone="secondary" align="center">
              {t('viewer.zoomHint')}
            </AppText>
            {isAcknowledgeable(document) && (
              <ContractAcknowledgement
                contract={document}
                isRendered={state.status === 'rendered'}
              />
            )}
          </>
        )
      }
    >
      <DocumentPages file={file} />
    </Screen>
  );
}
