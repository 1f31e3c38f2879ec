import { useFonts } from 'expo-font';
import { fonts } from './typography';

const files = {
  [fonts.regular]: require('../../assets/fonts/Nunito-Regular.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Nunito-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Nunito-Bold.ttf'),
  [fonts.serif]: require('../../assets/fonts/PlayfairDisplay-Bold.ttf'),
  [fonts.mono]: require('../../assets/fonts/JetBrainsMono-Medium.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** True once the fonts have loaded or failed to: a missing font must not keep anyone from the race. */
export function useFontsSettled(): boolean {
  const [isLoaded, error] = useFonts(files);
  return isLoaded || error !== null;
}
