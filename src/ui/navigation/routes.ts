import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MainTabRoutes = Record<'Trackers' | 'Alerts' | 'Reports' | 'Settings', undefined>;
export type DetailTabRoutes = Record<'TripMap' | 'TripGraph' | 'TripAlerts' | 'Trips', undefined>;

export type RootRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  GuestLookup: undefined;
  GuestTracker: { serial: string };
  FirstPassword: undefined;
  Main: NavigatorScreenParams<MainTabRoutes> | undefined;
  /** Without a trip, the tracker's current one. */
  TrackerDetail: { serial: string; tripId?: string; screen?: keyof DetailTabRoutes };
  /** `edit` and `repeat` are trip ids. */
  ShipmentForm: { serial?: string; edit?: string; repeat?: string } | undefined;
  Report: { tripId: string };
  ChangePassword: undefined;
  Users: undefined;
  ManageTrackers: undefined;
  RegisterTrackers: undefined;
  IngestKeys: undefined;
  Webhook: undefined;
  History: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends RootRoutes {}
  }
}
