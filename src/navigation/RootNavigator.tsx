import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import type { AppRuntime } from '../createAppRuntime';
import { useStoreSelector } from '../hooks/useStore';
import { AddPrayersScreen } from '../screens/AddPrayersScreen';
import { AddWalkScreen } from '../screens/AddWalkScreen';
import { AdjustWalkScreen } from '../screens/AdjustWalkScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { ChangeEmailScreen } from '../screens/ChangeEmailScreen';
import { ConfirmEmailScreen } from '../screens/ConfirmEmailScreen';
import { CurrentWalkScreen } from '../screens/CurrentWalkScreen';
import { EditGroupAreaScreen } from '../screens/EditGroupAreaScreen';
import { EditGroupDatesScreen } from '../screens/EditGroupDatesScreen';
import { EditPrayerScreen } from '../screens/EditPrayerScreen';
import { EditWalkScreen } from '../screens/EditWalkScreen';
import { GroupStreetScreen } from '../screens/GroupStreetScreen';
import { GuestDataScreen } from '../screens/GuestDataScreen';
import { ImportWalksScreen } from '../screens/ImportWalksScreen';
import { JoinGroupScreen } from '../screens/JoinGroupScreen';
import { LocationPrimerScreen } from '../screens/LocationPrimerScreen';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { ReorderPrayersScreen } from '../screens/ReorderPrayersScreen';
import { SendWalkScreen } from '../screens/SendWalkScreen';
import { StartGroupScreen } from '../screens/StartGroupScreen';
import { VisibilitySetupScreen } from '../screens/VisibilitySetupScreen';
import { WalkContributionScreen } from '../screens/WalkContributionScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';
import { useInvitationNavigation } from './useInvitationNavigation';
import { useNotificationNavigation } from './useNotificationNavigation';

const Stack = createNativeStackNavigator<RootStackParams>();

function getInitialState({ session, recorder }: AppRuntime): InitialState {
  if (recorder.getState().status !== 'idle') {
    return { routes: [{ name: 'Tabs' }, { name: 'CurrentWalk' }] };
  }
  const isSignedOut = session.getState().status === 'signedOut';
  return { routes: [{ name: isSignedOut ? 'Welcome' : 'Tabs' }] };
}

export function RootNavigator(): ReactElement {
  const runtime = useRuntime();
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [initialState] = useState(() => getInitialState(runtime));
  const [isReady, setIsReady] = useState(false);
  const isSignedOut = useStoreSelector(
    runtime.session,
    state => state.status === 'signedOut',
  );
  useNotificationNavigation(navigationRef, isReady);

  useEffect(() => {
    if (
      isSignedOut &&
      isReady &&
      navigationRef.getCurrentRoute()?.name !== 'Welcome'
    ) {
      navigationRef.resetRoot(getInitialState(runtime));
    }
  }, [isSignedOut, isReady, navigationRef, runtime]);

  // Must follow the reset above, which would close a signed-out user's invitation.
  useInvitationNavigation(navigationRef, isReady);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: isDark ? 'light' : 'dark',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* Metro inlines each require, so `getComponent` loads a screen on first use. */}
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        <Stack.Screen
          name="PasswordReset"
          getComponent={() => PasswordResetScreen}
        />
        <Stack.Screen
          name="VisibilitySetup"
          getComponent={() => VisibilitySetupScreen}
        />
        <Stack.Screen name="GuestData" getComponent={() => GuestDataScreen} />
        <Stack.Screen
          name="ConfirmEmail"
          getComponent={() => ConfirmEmailScreen}
        />
        <Stack.Screen
          name="ChangeEmail"
          getComponent={() => ChangeEmailScreen}
        />
        <Stack.Screen name="StartGroup" getComponent={() => StartGroupScreen} />
        <Stack.Screen name="JoinGroup" getComponent={() => JoinGroupScreen} />
        <Stack.Screen
          name="GroupStreet"
          getComponent={() => GroupStreetScreen}
        />
        <Stack.Screen
          name="EditGroupArea"
          getComponent={() => EditGroupAreaScreen}
        />
        <Stack.Screen
          name="EditGroupDates"
          getComponent={() => EditGroupDatesScreen}
        />
        <Stack.Screen
          name="WalkContribution"
          getComponent={() => WalkContributionScreen}
        />
        <Stack.Screen
          name="LocationPrimer"
          getComponent={() => LocationPrimerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="CurrentWalk"
          getComponent={() => CurrentWalkScreen}
          options={{ gestureEnabled: false, animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="AddPrayers" getComponent={() => AddPrayersScreen} />
        <Stack.Screen name="EditPrayer" getComponent={() => EditPrayerScreen} />
        <Stack.Screen
          name="ReorderPrayers"
          getComponent={() => ReorderPrayersScreen}
        />
        <Stack.Screen name="AddWalk" getComponent={() => AddWalkScreen} />
        <Stack.Screen
          name="ImportWalks"
          getComponent={() => ImportWalksScreen}
        />
        <Stack.Screen name="AdjustWalk" getComponent={() => AdjustWalkScreen} />
        <Stack.Screen name="SendWalk" getComponent={() => SendWalkScreen} />
        <Stack.Screen name="EditWalk" getComponent={() => EditWalkScreen} />
        <Stack.Screen name="Browser" getComponent={() => BrowserScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
