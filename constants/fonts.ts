import Ionicons from '@expo/vector-icons/Ionicons';
import pretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';

import { fontFamilies } from '@/constants/theme';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = {
  ...Ionicons.font,
  [fontFamilies.regular]: pretendardRegular,
  [fontFamilies.bold]: pretendardBold,
};
