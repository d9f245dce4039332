import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';

/** The name and the verified mark of a linked project's company. */
export function CompanyRow({ project, caption }: { project: Project; caption: string }) {
  const { t } = useTranslation('company');

  return (
    <Row gap="md" accessible>
      <IconTile icon="business" tone="accent" />
      <Column gap="xxs" fill>
        <Row wrap>
          <AppText variant="bodyBold">{project.companyName}</AppText>
          <StatusChip icon="shield-checkmark" tone="accent" label={t('verified')} />
        </Row>
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}
