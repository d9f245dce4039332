import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { brandMark } from '@/constants/brandMark';
import { colors, radii } from '@/constants/theme';

export function AppLogo() {
  const { t } = useTranslation();

  return (
    <Row gap="md">
      <LinearGradient aria-hidden colors={colors.brandGradient} style={styles.tile}>
        <Svg width={38} height={38} viewBox={`0 0 ${brandMark.size} ${brandMark.size}`}>
          <Path d={brandMark.filledPath} fill={colors.textInverse} />
          <Path
            d={brandMark.strokedPath}
            stroke={colors.textInverse}
            strokeWidth={brandMark.strokeWidth}
            strokeLinecap="round"
          />
        </Svg>
      </LinearGradient>
      <AppText variant="heading">{t('appName')}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { padding: 6, borderRadius: radii.md } });
