import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FeedbackHost } from '../components/ui/FeedbackHost';

const Stack = createNativeStackNavigator();

/** What a sheet has around it in the app, for a test that renders one alone. */
export const OnScreen = ({ children }: { children: ReactNode }) => (
  <FeedbackHost>
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  </FeedbackHost>
);
