import { greatest } from 'd3-array';
import type { ShipmentPlan } from '../shipments/shipment';
import { wordsOf } from '../text/search';
import type { Trip } from './trip';

const LONGEST_TERM = 20;

function termsTyped(text: string): string[] {
  return wordsOf(text).map((word) => [...word].slice(0, LONGEST_TERM).join(''));
}

/** Every beginning of every word, since Firestore can only match whole array entries. */
export function searchTermsOf(serial: string, plan: ShipmentPlan): string[] {
  const words = termsTyped([serial, plan.name, plan.reference, plan.origin_label, plan.dest_label].join(' '));
  const beginnings = words.flatMap((word) =>
    [...word].map((_, index, letters) => letters.slice(0, index + 1).join('')),
  );
  return [...new Set(beginnings)];
}

/** The one term that a query can ask for. A number narrows a search more than a word of its length. */
export function narrowestTerm(typed: string): string | undefined {
  return greatest(termsTyped(typed).reverse(), (term) => term.length * (/\d/.test(term) ? 4 : 1));
}

export function tripMatches(trip: Trip, typed: string): boolean {
  return termsTyped(typed).every((term) => trip.search_terms.includes(term));
}
