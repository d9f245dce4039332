import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/common/AppModal';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { SheetScrollView } from '@/components/common/SheetScrollView';
import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 220;

interface SheetPanelProps {
  title: string;
  /** Called by the close button, a tap on the scrim and Android's back button. */
  onClose: () => void;
  children?: ReactNode;
  /** The primary action, pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
}

interface SheetProps extends SheetPanelProps {
  /** Omit when the parent mounts the sheet only while it is open. */
  visible?: boolean;
}

type SetNestedPanel = (panelProps: SheetPanelProps | null) => void;

const NestedPanelContext = createContext<SetNestedPanel | null>(null);

/**
 * A sheet that opens over another must be its descendant, and is displayed in that sheet's modal:
 * iOS cannot present sibling modals, and can leave a modal on screen that closes together with
 * one above it. A nested sheet therefore receives only the contexts that enclose the outer sheet.
 */
export function Sheet({ visible = true, ...panelProps }: SheetProps) {
  const setNestedPanel = use(NestedPanelContext);
  if (!visible) return null;

  return setNestedPanel ? (
    <NestedSheet panelProps={panelProps} setNestedPanel={setNestedPanel} />
  ) : (
    <SheetModal {...panelProps} />
  );
}

interface NestedSheetProps {
  panelProps: SheetPanelProps;
  setNestedPanel: SetNestedPanel;
}

function NestedSheet({ panelProps, setNestedPanel }: NestedSheetProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    setNestedPanel(panelProps);
    return () => setNestedPanel(null);
  }, [panelProps, setNestedPanel]);

  return null;
}

function SheetModal(panelProps: SheetPanelProps) {
  const [nestedPanel, setNestedPanel] = useState<SheetPanelProps | null>(null);
  const topPanel = nestedPanel ?? panelProps;

  return (
    <AppModal transparent label={topPanel.title} onClose={topPanel.onClose}>
      <View aria-hidden={nestedPanel !== null} collapsable={false} style={styles.scrim}>
        <NestedPanelContext value={setNestedPanel}>
          <SheetPanel {...panelProps} />
        </NestedPanelContext>
      </View>
      {nestedPanel && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <SheetPanel {...nestedPanel} />
        </View>
      )}
    </AppModal>
  );
}

function SheetPanel({ title, onClose, children, footer }: SheetPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(
      withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[styles.dismissArea, { minHeight: insets.top + spacing.xxl }]}
      />
      <Animated.View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, slideStyle]}
      >
        <Row justify="space-between" style={styles.header}>
          <AppText
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label={t('close')} tone="neutral" onPress={onClose} />
        </Row>
        <SheetScrollView>{children}</SheetScrollView>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1 },
  dismissArea: { flex: 1, outlineColor: 'transparent', outlineStyle: 'solid' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.lg, paddingLeft: spacing.xl, paddingRight: spacing.md },
  title: { paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
