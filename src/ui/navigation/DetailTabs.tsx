import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments } from '../primitives/Segments';
import { SPACE } from '../theme/metrics';
import type { DetailTabRoutes } from './routes';

type TabName = keyof DetailTabRoutes;

const Tabs = createBottomTabNavigator<DetailTabRoutes>();
const LABELS: Record<TabName, string> = { TripMap: 'Map', TripGraph: 'Graph', TripAlerts: 'Alerts', Trips: 'Trips' };

export function DetailTabs({ tabs }: { tabs: Record<TabName, ReactNode> }): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={drawTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      {(Object.keys(LABELS) as TabName[]).map((name) => (
        <Tabs.Screen key={name} name={name}>
          {() => tabs[name]}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function drawTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <Segments
        asTabs
        label="Views of this trip"
        options={LABELS}
        value={state.routeNames[state.index] as TabName}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm } });
