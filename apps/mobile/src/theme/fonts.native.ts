/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles assets through `require` */
import { useFonts } from 'expo-font';
import type * as contract from './fonts';

export const useFontsReady: typeof contract.useFontsReady = () => {
  const [loaded, error] = useFonts({
    InterRegular: require('../../assets/fonts/InterRegular.ttf'),
    InterSemiBold: require('../../assets/fonts/InterSemiBold.ttf'),
    InterExtraBold: require('../../assets/fonts/InterExtraBold.ttf'),
    Ionicons: require('../../assets/fonts/Ionicons.ttf'),
  });
  return loaded || error !== null;
};
