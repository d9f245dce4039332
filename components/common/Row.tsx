import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View {...viewProps} style={[layout, style]} />;
}
