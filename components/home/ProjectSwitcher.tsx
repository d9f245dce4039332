import type { Project } from '@harupum/domain/project';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { ProjectSwitcherSheet } from '@/components/home/ProjectSwitcherSheet';
import { colors, COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/constants/theme';

interface ProjectSwitcherProps {
  project: Project;
  isClockedIn: boolean;
}

export function ProjectSwitcher({ project, isClockedIn }: ProjectSwitcherProps) {
  const { t } = useTranslation(['home', 'errors']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress(): void {
    if (isClockedIn) toast.info(t('errors:attendance_already_open'));
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable aria-label={t('switcher.label', { name: project.name })} onPress={handlePress}>
        <Row style={styles.row}>
          <Icon name="location" color={colors.primary.text} />
          <Column fill>
            <AppText
              variant="bodyBold"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {project.name}
            </AppText>
          </Column>
          {!isClockedIn && (
            <Row gap="xxs">
              <AppText
                variant="label"
                tone="primary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {t('switcher.change')}
              </AppText>
              <Icon name="chevron-down" size="sm" color={colors.primary.text} />
            </Row>
          )}
        </Row>
      </Touchable>
      {isSheetOpen && (
        <ProjectSwitcherSheet selectedId={project.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
