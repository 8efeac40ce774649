import { countries as names } from 'i18n-iso-countries/langs/en.json';
import { containsWords, foldText, wordsOf } from '../text/search';

export interface Country {
  code: string;
  name: string;
}

const COUNTRIES = Object.entries(names)
  .map(([code, spellings]) => {
    const all = [spellings].flat();
    return { code, name: all[0] ?? code, aliases: [...all, code].map(foldText) };
  })
  .sort((a, b) => (foldText(a.name) < foldText(b.name) ? -1 : 1));

export function countryName(code: string): string {
  return COUNTRIES.find((country) => country.code === code)?.name ?? code;
}

/** By any usual name or by code. An exact match comes first, so that "UK" is not taken for Ukraine. */
export function searchCountries(typed: string): Country[] {
  const words = wordsOf(typed);
  const exact = COUNTRIES.filter(({ aliases }) => aliases.includes(words.join(' ')));
  return [...new Set([...exact, ...COUNTRIES.filter(({ aliases }) => containsWords(aliases.join(' '), words))])];
}
