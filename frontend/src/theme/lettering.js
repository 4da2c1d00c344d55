// Each weight is a family of its own: Android cannot pick a weight within a loaded font.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  display: face(fonts.bold, 32, 40),
  figure: face(fonts.bold, 24, 30),
  title: face(fonts.bold, 20, 26),
  section: face(fonts.bold, 18, 24),
  heading: face(fonts.semibold, 16, 22),
  body: face(fonts.regular, 15, 22),
  label: face(fonts.semibold, 14, 20),
  note: face(fonts.medium, 13, 18),
  caption: face(fonts.regular, 13, 18),
  small: face(fonts.semibold, 12, 16),
  // No line height, which on iOS pushes a field's text off centre.
  field: face(fonts.regular, 16),
  amount: face(fonts.bold, 22),
};
