import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, type } from './lettering';
import { radius, size, space } from './measures';
import { darkPalette, fixedColors, lightPalette } from './palettes';

function createLook(dark, isNarrow) {
  const { colors, tones } = dark ? darkPalette : lightPalette;
  return { dark, isNarrow, colors: { ...colors, ...fixedColors }, tones, space, radius, size, fonts, type };
}

const LOOKS = [false, true].flatMap((dark) => [createLook(dark, false), createLook(dark, true)]);

/** Returns the same object for the same arguments, so that style sheets can be cached by it. */
export const getLook = ({ dark, isNarrow }) =>
  LOOKS.find((look) => look.dark === dark && look.isNarrow === isNarrow);

export const LookContext = createContext(getLook({ dark: false, isNarrow: false }));

/**
 * The design tokens: `{ dark, isNarrow, colors, tones, space, radius, size, fonts, type }`.
 * `isNarrow` is true on a small phone, and on any phone with large text.
 */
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
