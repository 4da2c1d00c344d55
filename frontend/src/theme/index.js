import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, type } from './lettering';
import { radius, size, space } from './measures';
import { darkPalette, fixedColors, lightPalette } from './palettes';

const lookOf = ({ colors, tones }, dark) => ({
  dark,
  colors: { ...colors, ...fixedColors },
  tones,
  space,
  radius,
  size,
  fonts,
  type,
});

export const looks = { light: lookOf(lightPalette, false), dark: lookOf(darkPalette, true) };

export const LookContext = createContext(looks.light);

/** The design tokens: `{ dark, colors, tones, space, radius, size, fonts, type }`. */
export const useLook = () => useContext(LookContext);

/** Makes a hook that gives a style sheet built from the tokens, once for each look. */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const look = useLook();
    if (!sheets.has(look)) sheets.set(look, StyleSheet.create(build(look)));
    return sheets.get(look);
  };
}

/** The ink of a tone ('danger'), or a plain colour by name ('muted'). */
export const inkOf = (look, tone) => look.tones[tone]?.ink ?? look.colors[tone];
