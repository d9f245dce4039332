import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/auth/AppLogo';
import { BACKDROP_HEIGHT, SiteBackdrop } from '@/components/auth/SiteBackdrop';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { colors, sizes, spacing } from '@/constants/theme';

/** Keeps the error message and the submit button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 3 * sizes.control;

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <SiteBackdrop />
          <AppLogo />
        </View>
        <Column gap="lg" style={styles.body}>
          <Column gap="xs">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText tone="secondary">{message}</AppText>
          </Column>
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary.tint },
  scrollContent: { flexGrow: 1, backgroundColor: colors.surface },
  header: {
    height: BACKDROP_HEIGHT,
    padding: spacing.xl,
    overflow: 'hidden',
    backgroundColor: colors.primary.tint,
  },
  body: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.xl,
  },
});
