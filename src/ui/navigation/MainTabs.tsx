import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertAnnouncer } from '../components/alerts/AlertAnnouncer';
import { useUnacknowledgedCount } from '../hooks/useAlerts';
import { Icon } from '../primitives/Icon';
import { AlertsScreen } from '../screens/fleet/AlertsScreen';
import { TrackerListScreen } from '../screens/fleet/TrackerListScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BellIcon, RadioIcon, ReportIcon, SettingsIcon } from '../theme/icons';
import { RADIUS, TYPE } from '../theme/metrics';
import { glowOf, tintOf } from '../theme/palette';
import { makeStyles, usePalette } from '../theme/useTheme';
import type { MainTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<MainTabRoutes>();
const ICONS = { Trackers: RadioIcon, Alerts: BellIcon, Reports: ReportIcon, Settings: SettingsIcon };
const BAR_HEIGHT = 60;

export function MainTabs(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const waiting = useUnacknowledgedCount();
  return (
    <>
      <AlertAnnouncer />
      <Tabs.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
          tabBarLabelStyle: styles.label,
          tabBarLabelPosition: 'below-icon',
          tabBarBadgeStyle: styles.badge,
          tabBarInactiveTintColor: palette.muted,
          tabBarIcon: ({ focused }) => (
            <View style={focused && styles.glow}>
              <Icon shape={ICONS[route.name]} tone={focused ? 'accent' : 'muted'} size={22} />
            </View>
          ),
        })}
      >
        <Tabs.Screen name="Trackers" component={TrackerListScreen} />
        <Tabs.Screen
          name="Alerts"
          component={AlertsScreen}
          options={{ tabBarBadge: waiting, tabBarAccessibilityLabel: waiting && `Alerts, ${waiting} unacknowledged` }}
        />
        <Tabs.Screen name="Reports" component={ReportsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { paddingTop: 3, backgroundColor: palette.inset, borderTopColor: palette.border },
  label: { ...TYPE.caption, fontFamily: 'System' },
  badge: {
    fontFamily: 'System',
    maxWidth: 40,
    end: -10,
    backgroundColor: palette.dangerFill,
    color: palette.onFill,
    ...TYPE.badge,
  },
  glow: { borderRadius: RADIUS.round, backgroundColor: tintOf(palette, 'accent'), boxShadow: glowOf(palette.accent) },
}));
