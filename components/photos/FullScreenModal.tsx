import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/common/AppModal';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { colors, spacing } from '@/constants/theme';

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer: ReactNode;
}

/** The dark frame of the camera and the viewer. */
export function FullScreenModal({ title, onClose, children, footer }: FullScreenModalProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <AppModal label={title} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.bar}>
          <AppText variant="bodyBold" tone="inverse" role="heading" aria-live="polite" tabular>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('close')}
            variant="filled"
            tone="neutral"
            onPress={onClose}
          />
        </Row>
        <View style={styles.content}>{children}</View>
        <Column style={styles.bar}>{footer}</Column>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.text },
  bar: { padding: spacing.lg },
  content: { flex: 1, overflow: 'hidden' },
});
