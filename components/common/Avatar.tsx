import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors, radii, type Tone } from '@/constants/theme';

interface AvatarProps {
  /** An empty name, as of a deleted account, displays a person icon. */
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'primary', size = 44 }: AvatarProps) {
  // Destructuring reads a whole code point, where an index would split a surrogate pair.
  const [initial] = name.trim();

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[tone].tint }]}
    >
      {initial ? (
        <AppText variant="bodyBold" tone={tone} allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" color={colors[tone].text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
