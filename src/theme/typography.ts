import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet } from 'react-native';

/** One file per weight, because Android does not derive weights from `fontWeight`. */
export const FONT_ASSETS = {
  JakartaMedium: PlusJakartaSans_500Medium,
  JakartaSemiBold: PlusJakartaSans_600SemiBold,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
};

export const TEXT_STYLES = StyleSheet.create({
  timer: {
    fontFamily: 'JakartaBold',
    fontSize: 52,
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  hero: {
    fontFamily: 'JakartaExtraBold',
    fontSize: 38,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  amount: {
    fontFamily: 'JakartaBold',
    fontSize: 30,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: 'JakartaExtraBold', fontSize: 26, letterSpacing: -0.5 },
  heading: { fontFamily: 'JakartaBold', fontSize: 20, letterSpacing: -0.2 },
  value: { fontFamily: 'JakartaBold', fontSize: 17 },
  rowAmount: { fontFamily: 'JakartaBold', fontSize: 15, fontVariant: ['tabular-nums'] },
  bodyStrong: { fontFamily: 'JakartaBold', fontSize: 15 },
  rowTitle: { fontFamily: 'JakartaSemiBold', fontSize: 15 },
  body: { fontFamily: 'JakartaMedium', fontSize: 15 },
  detailStrong: { fontFamily: 'JakartaBold', fontSize: 13 },
  detail: { fontFamily: 'JakartaMedium', fontSize: 13 },
  label: {
    fontFamily: 'JakartaExtraBold',
    fontSize: 12,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: 'JakartaBold', fontSize: 11 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
