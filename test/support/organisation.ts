import { randomBytes } from 'node:crypto';
import { seedOrganisation } from '../../dev/seed/organisation';
import { sendReadings } from '../../dev/stack/http';
import { unpackBlocks } from '../../src/domain/readings/block';
import { fromTrackerDocument } from '../../src/domain/trackers/document';
import { plan } from './memoryTracker';

export const newSerial = () => `T${randomBytes(5).toString('hex').toUpperCase()}0`;
export const minutesAgo = (minutes) => Date.now() - minutes * 60_000;

/** An organisation for one test alone, with ways to set up trips and to see what the server stored. */
export async function newOrganisation(services, stack) {
  const { db } = services;
  const tag = randomBytes(4).toString('hex');
  const org = await seedOrganisation(services, 'Test Freight', `${tag}-`, `key-${tag}`);
  const all = async (query) => (await query.get()).docs.map((each) => each.data());
  const ofTracker = (collection, serial) =>
    all(db.collection(collection).where('org_id', '==', org.id).where('tracker_id', '==', serial));

  async function ship(fields = {}, { start = minutesAgo(30), serial = newSerial() } = {}) {
    await org.register([serial]);
    const trip_id = await org.applyAt(Date.now(), {
      kind: 'create_shipment',
      serial,
      shipment: plan(fields),
      started_at: start,
    });
    const at = (minutes) => start + minutes * 60_000;
    const post = (...readings) => sendReadings(stack, org.key, serial, readings);
    const alerts = async () => (await ofTracker('alerts', serial)).sort((a, b) => a.raised_at - b.raised_at);
    return {
      serial,
      trip_id,
      at,
      post,
      alerts,
      postEveryTenMinutes: (...temps) =>
        post(...temps.map((temp_c, index) => ({ recorded_at: at(index * 10), temp_c }))),
      action: (kind, more = {}) => ({ kind, serial, trip_id, ...more }),
      act: (kind, more = {}) => org.applyAt(Date.now(), { kind, serial, trip_id, ...more }),
      alertTypes: async () => (await alerts()).map(({ type }) => type),
      readings: async () => unpackBlocks(await ofTracker('readings', serial)),
      tracker: async () => fromTrackerDocument((await db.doc(`trackers/${serial}`).get()).data()),
      trip: async () => (await db.doc(`trips/${trip_id}`).get()).data(),
    };
  }

  return {
    ...org,
    ship,
    async giveToken(role, settings = {}) {
      await db.doc(`users/${org[role].id}`).update({ push_token: `${tag}-${role}`, ...settings });
      return `${tag}-${role}`;
    },
    profile: async (role) => (await db.doc(`users/${org[role].id}`).get()).data(),
    pushesTo: (token) => all(db.collection('pushOutbox').where('token', '==', token)),
    stored: (collection) => all(db.collection(collection).where('org_id', '==', org.id)),
  };
}
