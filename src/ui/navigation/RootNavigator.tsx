import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import type { UserProfile } from '../../domain/accounts/profile';
import { hasRole } from '../../domain/accounts/roles';
import { GuestTrackerScreen, ReportScreen, ShipmentFormScreen, TrackerDetailScreen } from '../deferred/components';
import { FirstPasswordScreen } from '../screens/entry/FirstPasswordScreen';
import { GuestLookupScreen } from '../screens/entry/GuestLookupScreen';
import { SignInScreen } from '../screens/entry/SignInScreen';
import { WelcomeScreen } from '../screens/entry/WelcomeScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { HistoryScreen } from '../screens/settings/HistoryScreen';
import { IngestKeysScreen } from '../screens/settings/IngestKeysScreen';
import { ManageTrackersScreen } from '../screens/settings/ManageTrackersScreen';
import { RegisterTrackersScreen } from '../screens/settings/RegisterTrackersScreen';
import { UsersScreen } from '../screens/settings/UsersScreen';
import { WebhookScreen } from '../screens/settings/WebhookScreen';
import { usePalette, useScheme } from '../theme/useTheme';
import { linkingFrom } from './linking';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<RootRoutes>();
// iOS 26 enables the full-screen back gesture by default, which would cancel a drag across the graph.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const DOCUMENT_TITLE = { formatter: (): string => 'Coldwake' };

/** Only the screens that the profile allows exist, so a demotion closes the others at once. */
export function RootNavigator({ profile }: { profile: UserProfile | undefined }): ReactNode {
  const palette = usePalette();
  const dark = useScheme() === 'dark';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: palette.accent,
        background: palette.page,
        card: palette.card,
        text: palette.text,
        border: palette.border,
        notification: palette.dangerFill,
      },
    }),
    [dark, palette],
  );
  const home = !profile ? 'Welcome' : profile.must_change_password ? 'FirstPassword' : 'Main';
  const role = home === 'Main' ? profile?.role : undefined;

  return (
    <NavigationContainer
      theme={theme}
      linking={useMemo(() => linkingFrom(home), [home])}
      documentTitle={DOCUMENT_TITLE}
    >
      <Navigator screenOptions={SCREEN_OPTIONS}>
        {home === 'Welcome' && (
          <>
            <Screen name="Welcome" component={WelcomeScreen} />
            <Screen name="SignIn" component={SignInScreen} />
            <Screen name="GuestLookup" component={GuestLookupScreen} />
            <Screen name="GuestTracker" component={GuestTrackerScreen} />
          </>
        )}
        {home === 'FirstPassword' && <Screen name="FirstPassword" component={FirstPasswordScreen} />}
        {role && (
          <>
            <Screen name="Main" component={MainTabs} />
            <Screen
              name="TrackerDetail"
              component={TrackerDetailScreen}
              getId={({ params }) => `${params.serial} ${params.tripId}`}
            />
            <Screen name="Report" component={ReportScreen} />
            <Screen name="ChangePassword" component={ChangePasswordScreen} />
          </>
        )}
        {role && hasRole(role, 'operator') && <Screen name="ShipmentForm" component={ShipmentFormScreen} />}
        {role === 'admin' && (
          <>
            <Screen name="Users" component={UsersScreen} />
            <Screen name="ManageTrackers" component={ManageTrackersScreen} />
            <Screen name="RegisterTrackers" component={RegisterTrackersScreen} />
            <Screen name="IngestKeys" component={IngestKeysScreen} />
            <Screen name="Webhook" component={WebhookScreen} />
            <Screen name="History" component={HistoryScreen} />
          </>
        )}
      </Navigator>
    </NavigationContainer>
  );
}
