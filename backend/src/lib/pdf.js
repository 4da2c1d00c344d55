import pdfmake from 'pdfmake';
import { FONTS } from './pdfFonts.js';

pdfmake.setFonts({ Inter: { ...FONTS, italics: FONTS.normal, bolditalics: FONTS.bold } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FONTS).includes(path));

/** Renders a pdfmake document and gives its bytes. It blocks its thread, so call it through `offThread`. */
export const renderPdf = (document) =>
  pdfmake
    .createPdf({ ...document, defaultStyle: { font: 'Inter', fontSize: 9, ...document.defaultStyle } })
    .getBuffer();

export const points = (millimetres) => (millimetres * 72) / 25.4;
