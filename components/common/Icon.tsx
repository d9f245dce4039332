import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { colors, iconSizes } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: string;
}

/** Decorative: the adjacent text or the enclosing control provides the accessible name. */
export function Icon({ name, size = 'md', color = colors.textSecondary }: IconProps) {
  return <Ionicons name={name} size={iconSizes[size]} color={color} aria-hidden />;
}
