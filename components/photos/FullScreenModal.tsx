import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Toaster } from '@/components/common/Toaster';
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
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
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
        <Toaster inModal />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.text },
  bar: { padding: spacing.lg },
  content: { flex: 1, overflow: 'hidden' },
});
