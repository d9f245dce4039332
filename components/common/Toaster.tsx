import { cloneElement, isValidElement, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { toast, Toaster as SonnerToaster, type ToastProps } from 'sonner-native';

import { Icon } from '@/components/common/Icon';
import { useIsTopmostToaster } from '@/components/common/useIsTopmostToaster';
import { colors, MAX_FONT_SCALE, radii, typography } from '@/constants/theme';

const TOAST_DURATION_MS = 4000;

interface ToastWrapperProps {
  toastId: string | number;
  children: ReactNode;
}

function ToastWrapper({ toastId, children }: ToastWrapperProps) {
  const toastElement = isValidElement<ToastProps>(children) ? children : undefined;
  const title = toastElement?.props.title;

  // sonner-native marks a toast as a live region, which only Android's screen reader supports.
  useEffect(() => {
    if (title && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // A toast covers the header's buttons, so a tap dismisses it.
  if (!toastElement) return children;
  return cloneElement(toastElement, { onPress: () => toast.dismiss(toastId) });
}

/**
 * Displays sonner-native's toasts. A native modal covers the root view, so each modal mounts its
 * own `Toaster`, and only the topmost one renders.
 */
export function Toaster({ inModal = false }: { inModal?: boolean }) {
  const isTopmost = useIsTopmostToaster(inModal);
  if (!isTopmost) return null;

  return (
    <SonnerToaster
      theme="light"
      position="top-center"
      duration={TOAST_DURATION_MS}
      visibleToasts={1}
      fullWindowOverlay={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      ToastWrapper={ToastWrapper}
      icons={{
        success: <Icon name="checkmark-circle" color={colors.success.border} />,
        error: <Icon name="alert-circle" color={colors.danger.border} />,
        warning: <Icon name="warning" color={colors.warning.border} />,
        info: <Icon name="information-circle" color={colors.primary.border} />,
      }}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.md, backgroundColor: colors.text },
  title: { ...typography.bodyBold, fontWeight: 'normal', color: colors.textInverse },
  description: { ...typography.caption, color: colors.textInverseSecondary },
});
