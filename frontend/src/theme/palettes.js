// A tone has an `ink` for text and icons, a `tint` behind that ink, a `line` around the tint,
// a `solid` fill for white text, and a `bar` for levels and charts.
export const lightPalette = {
  colors: {
    page: '#F8FAFB',
    surface: '#FFFFFF',
    inset: '#F0F4F7',
    line: '#E1E5EA',
    fieldLine: '#878D9A',
    text: '#2C3E50',
    muted: '#5E696B',
  },
  tones: {
    action: { ink: '#00707E', tint: '#E1F2F4', line: '#B5DDE2', solid: '#007A89', bar: '#00707E' },
    restricted: { ink: '#283593', tint: '#EAECF8', line: '#C5CAE9', solid: '#283593', bar: '#283593' },
    warning: { ink: '#8F5500', tint: '#FFF3E0', line: '#F3D9AE', solid: '#A05F00', bar: '#C26C00' },
    danger: { ink: '#C02424', tint: '#FDECEA', line: '#F3C2BE', solid: '#C62828', bar: '#C02424' },
    success: { ink: '#2E6F32', tint: '#E8F5E9', line: '#BFE0C1', solid: '#377C3B', bar: '#2E6F32' },
    neutral: { ink: '#556163', tint: '#F0F4F7', line: '#D5DBE1', solid: '#556163', bar: '#556163' },
  },
};

export const darkPalette = {
  colors: {
    page: '#0F171C',
    surface: '#18232A',
    inset: '#212F37',
    line: '#2C3B44',
    fieldLine: '#74858F',
    text: '#E6EDF1',
    muted: '#A3B1B8',
  },
  tones: {
    action: { ink: '#5CCFDE', tint: '#12363D', line: '#1D545E', solid: '#007A89', bar: '#5CCFDE' },
    restricted: { ink: '#B4BDFA', tint: '#242B52', line: '#3A448A', solid: '#35429F', bar: '#B4BDFA' },
    warning: { ink: '#F5BD6A', tint: '#3A2D17', line: '#5E4720', solid: '#A05F00', bar: '#F5BD6A' },
    danger: { ink: '#FF9A92', tint: '#412021', line: '#6B2F2F', solid: '#B92626', bar: '#FF9A92' },
    success: { ink: '#8BD690', tint: '#1B3521', line: '#2C5634', solid: '#377C3B', bar: '#8BD690' },
    neutral: { ink: '#B3C0C6', tint: '#212F37', line: '#3A4B55', solid: '#4A5A63', bar: '#B3C0C6' },
  },
};

/** Colours that are the same by day and by night. */
export const fixedColors = {
  onSolid: '#FFFFFF',
  // Panels on a solid fill are darker, not lighter, so that white text keeps its contrast.
  shade: 'rgba(0, 0, 0, 0.16)',
  glow: 'rgba(0, 172, 193, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  accent: '#00ACC1',
  accentLight: '#8FE3EE',
  viewfinder: '#1E2A32',
  paper: '#FFFFFF',
  print: '#000000',
  clear: 'transparent',
};
