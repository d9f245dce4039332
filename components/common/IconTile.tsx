import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { colors, radii, type Tone } from '@/constants/theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'primary', large = false }: IconTileProps) {
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: colors[tone].tint }]}>
      <Icon name={icon} size={large ? 'xl' : 'md'} color={colors[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 76, height: 76, borderRadius: radii.xl },
});
