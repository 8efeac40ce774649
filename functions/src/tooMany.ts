import { HttpsError } from 'firebase-functions/https';
import { countOf } from '../../src/domain/units/numbers';
import { MINUTE } from '../../src/domain/units/time';

export function tooMany(what: string, waitMilliseconds: number): HttpsError {
  const wait = countOf(Math.ceil(waitMilliseconds / MINUTE), 'minute');
  return new HttpsError('resource-exhausted', `Too many ${what}. Try again in ${wait}`);
}
