import { memoize } from 'es-toolkit/function/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('dark');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** A hook for styles that depend on the palette. Each scheme's sheet is made once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (palette: Palette) => Styles,
): () => Styles {
  const stylesFor = memoize((palette: Palette) => StyleSheet.create(define(palette)));
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
