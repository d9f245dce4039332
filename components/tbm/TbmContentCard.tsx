import type { TbmReport } from '@harupum/domain/tbmReport';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Divider } from '@/components/common/Divider';
import { Icon, type IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { TbmStatusChips } from '@/components/tbm/TbmStatusChips';
import { colors, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

export function TbmContentCard({ report }: { report: TbmReport }) {
  const { t } = useTranslation('tbm');
  const { formatFullDate } = useFormat();
  const measureLines = report.measures.split('\n').filter((line) => line.trim() !== '');

  return (
    <Card>
      <Row justify="space-between" wrap>
        <AppText variant="bodyBold">{formatFullDate(report.date)}</AppText>
        <TbmStatusChips report={report} />
      </Row>
      <ContentSection
        title={t('summary')}
        lines={report.summary ? [report.summary] : []}
        icon="construct"
        tone="primary"
      />
      <ContentSection title={t('hazards')} lines={report.hazards} icon="warning" tone="warning" />
      <ContentSection
        title={t('measures')}
        lines={measureLines}
        icon="shield-checkmark"
        tone="success"
      />
    </Card>
  );
}

interface ContentSectionProps {
  title: string;
  lines: string[];
  icon: IconName;
  tone: Tone;
}

function ContentSection({ title, lines, icon, tone }: ContentSectionProps) {
  const { t } = useTranslation('tbm');

  return (
    <>
      <Divider />
      <Column gap="sm">
        <AppText variant="label" tone="secondary" role="heading">
          {title}
        </AppText>
        {lines.length === 0 && <AppText tone="secondary">{t('blank')}</AppText>}
        {lines.map((line, index) => (
          <Row key={index} align="flex-start">
            <Icon name={icon} color={colors[tone].text} />
            <AppText>{line}</AppText>
          </Row>
        ))}
      </Column>
    </>
  );
}
