import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { View } from 'react-native';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

/** Renders `children` as the focused screen of a native stack. */
export function TestScreen({ children }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => children}</Stack.Screen>
        <Stack.Screen name="Other" component={View} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function pushOtherScreen() {
  act(() => navigationRef.navigate('Other'));
}
