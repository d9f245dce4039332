import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { colors } from '@/constants/theme';

const BACKDROP_WIDTH = 480;
export const BACKDROP_HEIGHT = 164;

const SKYLINE_PATH =
  'M0 164V140h44v-14h38v20h30v-26h40v14h26v-24h36v32h22v-16h34v20h150v-42h34v22h26V164Z';
const BUILDING_PATH = 'M322 164V124h72v40Z M345 72h34v7h-34Z M452 41h16v12h-16Z M412 41h12v13h-12Z';
const WINDOWS_PATH = 'M330 135h56M330 151h56';
const FRAME_PATH = 'M323 124V98M346 124V98M370 124V98M393 124V98M323 106h70M346 124l24-18';
const CRANE_PATH =
  'M424 164V34l6-20 6 20V164M326 41H470V34H334ZM430 14L360 34M430 14L464 34M362 41V62l-12 10M362 62l12 10' +
  'M424 54l12 14-12 14 12 14-12 14 12 14-12 14 12 14-12 12';

/** A building site at sunrise, anchored to the bottom right corner of its parent. */
export function SiteBackdrop() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={BACKDROP_WIDTH} height={BACKDROP_HEIGHT}>
        <Circle cx={296} cy={140} r={84} fill={colors.surface} opacity={0.4} />
        <Circle cx={296} cy={140} r={54} fill={colors.surface} />
        <Path d={SKYLINE_PATH} fill={colors.primary.border} />
        <Path d={BUILDING_PATH} fill={colors.primary.fill} />
        <Path d={WINDOWS_PATH} stroke={colors.primary.tint} strokeWidth={7} strokeDasharray="8 8" />
        <Path
          d={FRAME_PATH + CRANE_PATH}
          fill="none"
          stroke={colors.primary.fill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', right: 0, bottom: 0 } });
