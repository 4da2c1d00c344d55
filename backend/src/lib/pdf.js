import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';

const fontFile = (weight) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

/** Inter has Latin, Greek and Cyrillic letters, which the fonts built into PDF lack. */
export const FONTS = { normal: fontFile('400Regular'), bold: fontFile('700Bold') };

pdfmake.setFonts({ Inter: { ...FONTS, italics: FONTS.normal, bolditalics: FONTS.bold } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FONTS).includes(path));

/** Renders a pdfmake document and gives its bytes. It blocks its thread, so call it through `offThread`. */
export const renderPdf = (document) =>
  pdfmake
    .createPdf({ ...document, defaultStyle: { font: 'Inter', fontSize: 9, ...document.defaultStyle } })
    .getBuffer();

export const points = (millimetres) => (millimetres * 72) / 25.4;
