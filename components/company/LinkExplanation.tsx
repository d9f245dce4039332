import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Column } from '@/components/common/Column';
import { Icon, type IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { colors, type Tone } from '@/constants/theme';

interface VisibilityGroupProps {
  title: string;
  lines: string[];
  icon: IconName;
  tone: Tone;
}

function VisibilityGroup({ title, lines, icon, tone }: VisibilityGroupProps) {
  return (
    <Column gap="sm">
      <AppText variant="bodyBold" role="heading" tone={tone}>
        {title}
      </AppText>
      {lines.map((line) => (
        <Row key={line} align="flex-start">
          <Icon name={icon} color={colors[tone].text} />
          <AppText variant="caption">{line}</AppText>
        </Row>
      ))}
    </Column>
  );
}

/** What the leader reads before creating a link code. */
export function LinkExplanation() {
  const { t } = useTranslation('company');

  return (
    <>
      <VisibilityGroup
        icon="eye-outline"
        tone="accent"
        title={t('visible.title')}
        lines={[t('visible.members'), t('visible.attendance'), t('visible.tbmReports')]}
      />
      <VisibilityGroup
        icon="lock-closed-outline"
        tone="neutral"
        title={t('hidden.title')}
        lines={[t('hidden.journal'), t('hidden.teamContent')]}
      />
      <Banner tone="warning" message={t('link.permanent')} />
    </>
  );
}
