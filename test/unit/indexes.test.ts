import { expect, test } from 'vitest';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { QUERIES } from '../../src/domain/storage/queries';

const signature = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;

/** Whether production Firestore would serve a query. ESLint keeps every query of the product in QUERIES. */
function isServed({ collection, filters, order }) {
  const inequality = filters.find(([, operator]) => /[<>]/.test(operator));
  const [sortField, direction] = order ?? [inequality?.[0], 'asc'];
  if (inequality && inequality[0] !== sortField) return false;
  const matched = filters
    .filter(([field]) => field !== sortField)
    .map(([field, operator]) => `${field} ${operator === 'array-contains' ? 'CONTAINS' : 'ASCENDING'}`);
  const sorted = sortField ? [`${sortField} ${direction === 'desc' ? 'DESCENDING' : 'ASCENDING'}`] : [];

  // Single-field indexes serve one sorted field, or any number of equalities, unless they are exempted.
  if (sorted.length === 0 || matched.length === 0)
    return [...matched, ...sorted].every((needed) => hasSingleFieldIndex(collection, needed));
  return indexes.some(({ collectionGroup, fields }) => {
    const offered = fields.map(signature);
    return (
      collectionGroup === collection &&
      [...offered.slice(0, -1).sort(), offered.at(-1)].join() === [...matched.sort(), ...sorted].join()
    );
  });
}

function hasSingleFieldIndex(collection, needed) {
  const [field] = needed.split(' ');
  const overrideOf = (path) =>
    fieldOverrides.find(({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === path);
  return (
    (overrideOf(field) ?? overrideOf('*'))?.indexes.some(
      (index) => signature({ ...index, fieldPath: field }) === needed,
    ) ?? true
  );
}

test.each(Object.keys(QUERIES))('the query %s has its index', (name) => {
  expect(isServed(QUERIES[name])).toBe(true);
});

test.each([
  ['in the other direction', { ...QUERIES.alertsOfOrg, order: ['raised_at', 'asc'] }],
  ['with one more filter', { ...QUERIES.alertsOfTrip, filters: [...QUERIES.alertsOfTrip.filters, ['type', '==']] }],
  ['on an exempted field', { collection: 'trackers', filters: [['status', '==']] }],
])('a query %s is found to have none', (_name, query) => {
  expect(isServed(query)).toBe(false);
});

test('attempt and rate-limit records expire', () => {
  expect(fieldOverrides.filter(({ ttl }) => ttl).map((each) => `${each.collectionGroup}.${each.fieldPath}`)).toEqual([
    'signInAttempts.expires_at',
    'rateLimits.expires_at',
  ]);
});
