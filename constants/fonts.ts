import pretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';

import { fontFamilies } from '@/constants/theme';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = {
  [fontFamilies.regular]: pretendardRegular,
  [fontFamilies.bold]: pretendardBold,
};
