import type { ComponentProps } from 'react';

import { AppText } from '@/components/common/AppText';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';

export function GridText(textProps: ComponentProps<typeof AppText>) {
  return (
    <AppText
      tabular
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
