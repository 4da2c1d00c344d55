import { createRequire } from 'node:module';

const fontFile = (weight) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

/** Inter has Latin, Greek and Cyrillic letters, which the fonts built into PDF lack. */
export const FONTS = { normal: fontFile('400Regular'), bold: fontFile('700Bold') };
