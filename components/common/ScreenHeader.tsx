import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/constants/theme';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  showBackButton: boolean;
  action?: ReactNode;
}

function navigateBack(): void {
  // A screen that a link opened has no history.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, subtitle, showBackButton, action }: ScreenHeaderProps) {
  const { t } = useTranslation();

  return (
    <Row gap="xs" style={styles.header}>
      {showBackButton && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-back" label={t('back')} onPress={navigateBack} />
        </View>
      )}
      <Column gap="none" fill>
        <AppText
          variant={showBackButton ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  // Aligns the chevron, rather than its touch target, with the content.
  backButton: { marginLeft: -spacing.md },
});
