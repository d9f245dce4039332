import type { ReactNode } from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { Toaster } from '@/components/common/Toaster';

interface AppModalProps extends Pick<ModalProps, 'animationType' | 'transparent'> {
  /** The accessible name. */
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** An edge-to-edge modal. It is a native window, which needs its own gesture root and toasts. */
export function AppModal({ label, onClose, children, ...modalProps }: AppModalProps) {
  return (
    <Modal
      {...modalProps}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {/* Reanimated otherwise keeps a closed modal on screen until its toast has animated out. */}
      <LayoutAnimationConfig skipExiting>
        <View collapsable={false} onAccessibilityEscape={() => onClose()} style={styles.content}>
          <GestureHandlerRootView>
            {children}
            <Toaster inModal />
          </GestureHandlerRootView>
        </View>
      </LayoutAnimationConfig>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
