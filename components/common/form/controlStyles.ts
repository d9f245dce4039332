import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

export const controlStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary.fill, boxShadow: `0 0 0 1px ${colors.primary.fill}` },
  invalid: { borderColor: colors.danger.fill, boxShadow: `0 0 0 1px ${colors.danger.fill}` },
  content: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Has no `lineHeight`, which misaligns a single-line input on iOS.
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
