import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';

const fontFile = (weight) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
const normal = fontFile('400Regular');
const bold = fontFile('700Bold');

pdfmake.setFonts({ Inter: { normal, bold, italics: normal, bolditalics: bold } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => path === normal || path === bold);

/** Renders a pdfmake document in Inter, which has Latin, Greek and Cyrillic letters, and gives its bytes. */
export const renderPdf = (document) =>
  pdfmake
    .createPdf({ ...document, defaultStyle: { font: 'Inter', fontSize: 9, ...document.defaultStyle } })
    .getBuffer();
