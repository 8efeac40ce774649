export const COLLECTIONS = [
  'organisations',
  'users',
  'trackers',
  'shipments',
  'trips',
  'readings',
  'alerts',
  'changes',
  'templates',
  'retiredTrackers',
  'deliveries',
  'ingestKeys',
  'webhooks',
  'signInAttempts',
  'rateLimits',
] as const;
export type CollectionName = (typeof COLLECTIONS)[number];

type Filter = readonly [field: string, operator: '==' | '<' | '<=' | '>=' | 'in' | 'array-contains'];

export interface QueryShape {
  collection: CollectionName;
  filters: readonly Filter[];
  order?: readonly [field: string, direction: 'asc' | 'desc'];
}

const org = ['org_id', '=='] as const;
const tracker = ['tracker_id', '=='] as const;
const deleted = ['deleted', '=='] as const;
const status = ['status', '=='] as const;
const types = ['type', 'in'] as const;
const acknowledgedAt = ['acknowledged_at', '=='] as const;
const newestTrips = { collection: 'trips', order: ['started_at', 'desc'] } as const;
const newestAlerts = { collection: 'alerts', order: ['raised_at', 'desc'] } as const;
const newestChanges = { collection: 'changes', order: ['created_at', 'desc'] } as const;

/** Every query that app and server make. The emulator needs no index, so a test holds this list against ours. */
export const QUERIES = {
  trackersOfOrg: { collection: 'trackers', filters: [org] },
  trackersDueOffline: { collection: 'trackers', filters: [['offline_due_at', '<=']], order: ['offline_due_at', 'asc'] },
  blocksBetween: {
    collection: 'readings',
    filters: [org, tracker, ['day', '>='], ['day', '<=']],
    order: ['day', 'asc'],
  },
  tripsOfOrg: { ...newestTrips, filters: [org, deleted] },
  tripsWithTerm: { ...newestTrips, filters: [org, deleted, ['search_terms', 'array-contains']] },
  tripsOfTracker: { ...newestTrips, filters: [org, deleted, tracker] },
  tripsClosedSince: { collection: 'trips', filters: [org, tracker, ['closed_at', '>=']], order: ['closed_at', 'asc'] },
  alertsOfOrg: { ...newestAlerts, filters: [org] },
  alertsOfTypes: { ...newestAlerts, filters: [org, types] },
  unacknowledgedAlerts: { ...newestAlerts, filters: [org, acknowledgedAt] },
  unacknowledgedAlertsOfTypes: { ...newestAlerts, filters: [org, acknowledgedAt, types] },
  alertsOfTrip: { ...newestAlerts, filters: [org, ['trip_id', '==']] },
  alertsAsStored: { collection: 'alerts', filters: [org], order: ['created_at', 'desc'] },
  changesOfTrip: { ...newestChanges, filters: [org, ['audience', '=='], ['trip_ids', 'array-contains']] },
  changesOfOrg: { ...newestChanges, filters: [org, status] },
  changesMadeBefore: { collection: 'changes', filters: [status, ['created_at', '<=']], order: ['created_at', 'asc'] },
  deliveriesDue: { collection: 'deliveries', filters: [['due_at', '<=']], order: ['due_at', 'asc'] },
  usersOfOrg: { collection: 'users', filters: [org] },
  usersWithRole: { collection: 'users', filters: [org, ['role', '==']] },
  usersWithUserId: { collection: 'users', filters: [['user_id', '==']] },
  usersWithPushToken: { collection: 'users', filters: [['push_token', '==']] },
  templatesOfOrg: { collection: 'templates', filters: [org] },
  keysOfOrg: { collection: 'ingestKeys', filters: [org] },
} as const satisfies Record<string, QueryShape>;

export type QueryName = keyof typeof QUERIES;

type ValuesFor<Filters> = { -readonly [Index in keyof Filters]: unknown };

/** A query's name, then one value for each of its filters. */
export type NamedQuery = { [Name in QueryName]: [Name, ...ValuesFor<(typeof QUERIES)[Name]['filters']>] }[QueryName];
