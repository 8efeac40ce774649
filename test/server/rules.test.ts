import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { portOf } from '../../dev/stack/addresses';
import { adminServices } from '../../dev/stack/adminServices';
import { ALERT_TYPES } from '../../src/domain/alerts/alert';
import { COLLECTIONS } from '../../src/domain/storage/queries';
import { plan } from '../support/memoryTracker';
import { stack } from './support/stack';

const PROJECT = 'demo-rules';
const server = adminServices(stack, PROJECT).db;
const profile = (role, more = {}) => ({
  org_id: 'ours',
  role,
  user_id: role,
  display_name: role,
  temp_unit: 'C',
  push_enabled: true,
  push_token: null,
  muted_alert_types: [],
  ...more,
});
const PROFILES = {
  viewer: profile('viewer'),
  operator: profile('operator'),
  colleague: profile('operator'),
  admin: profile('admin'),
  foreignAdmin: profile('admin', { org_id: 'theirs' }),
  withOneTimePassword: profile('admin', { must_change_password: true }),
  withResetSession: profile('admin', { sessions_from: 4_000_000_000 }),
};
const MEMBERS = ['viewer', 'operator', 'colleague', 'admin'];

const closing = { kind: 'close_trip', serial: 'ABC12345', trip_id: 'trip' };
const changeBy = (author_id, more = {}) => ({
  org_id: 'ours',
  author_id,
  created_at: serverTimestamp(),
  audience: 'members',
  status: 'pending',
  action: closing,
  ...more,
});
const template = (id, created_by = 'operator') => ({ id, org_id: 'ours', created_by, shipment: plan() });
const readOnly = { get: MEMBERS, list: MEMBERS };

// Where a document has an owner, it is the operator. Whoever is not listed must be refused.
const ALLOWED = {
  organisations: { id: 'ours', get: MEMBERS },
  users: {
    id: 'operator',
    stored: PROFILES.operator,
    edit: { temp_unit: 'F' },
    get: ['operator', 'admin'],
    list: ['admin'],
    update: ['operator'],
  },
  trackers: readOnly,
  shipments: readOnly,
  trips: readOnly,
  readings: readOnly,
  alerts: readOnly,
  changes: {
    ...readOnly,
    stored: changeBy('operator', { created_at: 0 }),
    fresh: () => changeBy('operator'),
    edit: { status: 'applied' },
    create: ['operator'],
  },
  templates: {
    ...readOnly,
    stored: template('one'),
    fresh: template,
    edit: { shipment: plan({ name: 'Fish' }) },
    create: ['operator'],
    update: ['operator'],
    delete: ['operator'],
  },
};

let environment;
let as;
beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: PROJECT,
    firestore: { host: stack.host, port: portOf(stack, 'firestore'), rules: readFileSync('firestore.rules', 'utf8') },
  });
  const signedIn = ['noProfile', ...Object.keys(PROFILES)].map((uid) => [
    uid,
    environment.authenticatedContext(uid, { role: 'admin', org_id: 'ours' }).firestore(),
  ]);
  as = { guest: environment.unauthenticatedContext().firestore(), ...Object.fromEntries(signedIn) };
  for (const [uid, data] of Object.entries(PROFILES)) await server.doc(`users/${uid}`).set(data);
});
afterAll(() => environment.cleanup());

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function whoCan(attempt, restore = async () => {}) {
  const allowed = [];
  for (const [name, db] of Object.entries(as)) {
    if (!(await isAllowed(attempt(db, name)))) continue;
    allowed.push(name);
    await restore();
  }
  return allowed;
}

describe.each([...COLLECTIONS, 'pushOutbox'])('%s', (name) => {
  const {
    id = 'one',
    stored = { org_id: 'ours', created_by: 'operator' },
    fresh = () => stored,
    edit = { name: 'x' },
    ...allowed
  } = ALLOWED[name] ?? {};
  const ours = [where('org_id', '==', 'ours'), ...(name === 'changes' ? [where('audience', '==', 'members')] : [])];
  const operations = {
    get: (db) => getDoc(doc(db, name, id)),
    list: (db) => getDocs(query(collection(db, name), ...ours)),
    listEveryOrganisation: (db) => getDocs(collection(db, name)),
    create: (db, who) => setDoc(doc(db, name, `new-${who}`), fresh(`new-${who}`)),
    update: (db) => updateDoc(doc(db, name, id), edit),
    delete: (db) => deleteDoc(doc(db, name, id)),
  };
  test.each(Object.keys(operations))('%s', async (operation) => {
    const restore = () => server.doc(`${name}/${id}`).set(stored);
    await restore();
    expect(await whoCan(operations[operation], restore)).toEqual(allowed[operation] ?? []);
  });
});

test('only operators and admins write changes and templates of their own', async () => {
  const writers = ['operator', 'colleague', 'admin'];
  expect(await whoCan((db, who) => setDoc(doc(db, 'changes', `own-${who}`), changeBy(who)))).toEqual(writers);
  expect(await whoCan((db, who) => setDoc(doc(db, 'templates', `own-${who}`), template(`own-${who}`, who)))).toEqual(
    writers,
  );
  expect(await isAllowed(updateDoc(doc(as.colleague, 'templates/own-operator'), { created_by: 'colleague' }))).toBe(
    false,
  );
});

test('only admins read the entries about users, trackers and keys', async () => {
  await server.doc('changes/invitation').set({ org_id: 'ours', audience: 'admins' });
  expect(await whoCan((db) => getDoc(doc(db, 'changes/invitation')))).toEqual(['admin']);
  expect(await whoCan((db) => getDocs(query(collection(db, 'changes'), where('org_id', '==', 'ours'))))).toEqual([
    'admin',
  ]);
});

test.each([
  { status: 'applied' },
  { org_id: 'theirs' },
  { audience: 'admins' },
  { author_name: 'The boss' },
  { created_at: Timestamp.fromMillis(0) },
  { action: { kind: 'set_role', user_id: 'operator', role: 'admin' } },
  { action: { ...closing, extra: 1 } },
  { action: 'close' },
  { action: { ...closing, kind: 'edit_shipment', shipment: plan({ name: 'x'.repeat(81) }) } },
])('a change with %j is refused', async (fields) => {
  expect(await isAllowed(setDoc(doc(as.operator, 'changes/forged'), changeBy('operator', fields)))).toBe(false);
});

test('a name of 80 characters in any script is allowed', async () => {
  const action = { ...closing, kind: 'edit_shipment', shipment: plan({ name: '冷'.repeat(80) }) };
  expect(await isAllowed(setDoc(doc(as.operator, 'changes/long'), changeBy('operator', { action })))).toBe(true);
});

test.each([
  ['viewer', { role: 'admin' }],
  ['admin', { role: 'viewer' }],
  ['viewer', { org_id: 'theirs' }],
  ['viewer', { user_id: 'admin' }],
  ['viewer', { plan: 'paid' }],
  ['viewer', { temp_unit: 'K' }],
  ['viewer', { muted_alert_types: 'all' }],
  ['withOneTimePassword', { must_change_password: false }],
  ['withOneTimePassword', { push_token: 'phone' }],
  ['withResetSession', { temp_unit: 'F' }],
])('%s cannot set %j on their own profile', async (uid, fields) => {
  expect(await isAllowed(updateDoc(doc(as[uid], 'users', uid), fields))).toBe(false);
});

test('an account cannot make itself a profile, and a viewer can change every setting', async () => {
  expect(await isAllowed(setDoc(doc(as.noProfile, 'users/noProfile'), profile('viewer')))).toBe(false);
  const settings = {
    display_name: 'Dock',
    temp_unit: 'F',
    push_enabled: false,
    push_token: 'phone',
    muted_alert_types: [...ALERT_TYPES],
  };
  expect(await isAllowed(updateDoc(doc(as.viewer, 'users/viewer'), settings))).toBe(true);
});
