import { createContext } from 'react';
import type { ViewStyle } from 'react-native';

/** The padding that keeps a screen's scrolling content clear of its edges and the tab bar. */
export const ScreenPaddingContext = createContext<ViewStyle>({});
