import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from './routes';

const screens = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  GuestLookup: 'track',
  GuestTracker: 'track/:serial',
  FirstPassword: 'first-password',
  Main: { screens: { Trackers: '', Alerts: 'alerts', Reports: 'reports', Settings: 'settings' } },
  TrackerDetail: {
    path: 'trackers/:serial/:tripId?',
    screens: { TripMap: 'map', TripGraph: 'graph', TripAlerts: 'alerts', Trips: 'trips' },
  },
  ShipmentForm: 'shipment',
  Report: 'reports/:tripId',
  ChangePassword: 'settings/password',
  Users: 'settings/users',
  ManageTrackers: 'settings/trackers',
  RegisterTrackers: 'settings/trackers/register',
  IngestKeys: 'settings/keys',
  Webhook: 'settings/webhook',
  History: 'settings/history',
};

/** Addresses for a browser and for links. `home` lies under a screen that is opened by its address, so Back works. */
export function linkingFrom(home: keyof RootRoutes): LinkingOptions<RootRoutes> {
  return { prefixes: ['coldwake://'], config: { initialRouteName: home, screens } };
}
