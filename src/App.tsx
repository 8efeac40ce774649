import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startSession } from './data/session/session';
import { OfflineAnnouncer } from './ui/components/shell/OfflineAnnouncer';
import { Overlays } from './ui/components/shell/Overlays';
import { useAppearance } from './ui/hooks/useAppearance';
import { HandedInContext, type HandedIn } from './ui/hooks/useHandedIn';
import { useRunningClock } from './ui/hooks/useNow';
import { SignedInContext, useSession } from './ui/hooks/useSession';
import { RootNavigator } from './ui/navigation/RootNavigator';
import { CrashScreen } from './ui/screens/entry/CrashScreen';
import { StartingScreen } from './ui/screens/entry/StartingScreen';
import { UnconfiguredScreen } from './ui/screens/entry/UnconfiguredScreen';
import { SchemeContext } from './ui/theme/useTheme';

/** Builds the app from what an entry hands in. */
export function createApp(handedIn: HandedIn): ComponentType {
  return function App(): ReactNode {
    const { starting, user } = useSession();
    useEffect(() => startSession(handedIn.client, handedIn.push), []);
    useRunningClock();
    return (
      <Frame>
        <HandedInContext value={handedIn}>
          <SignedInContext value={user}>
            {starting ? <StartingScreen /> : <RootNavigator profile={user?.profile} />}
            <Overlays />
            <OfflineAnnouncer />
          </SignedInContext>
        </HandedInContext>
      </Frame>
    );
  };
}

export function createUnconfiguredApp(missing: string[]): ComponentType {
  return function App(): ReactNode {
    return (
      <Frame>
        <UnconfiguredScreen missing={missing} />
      </Frame>
    );
  };
}

function Frame({ children }: { children: ReactNode }): ReactNode {
  const [appearance] = useAppearance();
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? system : appearance;
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
