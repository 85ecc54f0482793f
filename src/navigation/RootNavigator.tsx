import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { TimerAlerts } from '../components/TimerAlerts';
import { useAppMaintenance } from '../hooks/useAppMaintenance';
import { useDraftRestoration } from '../hooks/useDraftRestoration';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { useOpenedFiles } from '../hooks/useOpenedFiles';
import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { BoardEditorScreen } from '../screens/BoardEditorScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { ItemEditorScreen } from '../screens/ItemEditorScreen';
import { LibraryPickerScreen } from '../screens/LibraryPickerScreen';
import { NewBoardScreen } from '../screens/NewBoardScreen';
import { PasscodeSetupScreen } from '../screens/PasscodeSetupScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PrintScreen } from '../screens/PrintScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { ProfilesScreen } from '../screens/ProfilesScreen';
import { ReorderBoardsScreen } from '../screens/ReorderBoardsScreen';
import { ShareBoardScreen } from '../screens/ShareBoardScreen';
import { TimerSoundScreen } from '../screens/TimerSoundScreen';
import { useTheme } from '../theme';
import { renderGuardedScreen, renderPlayerScreen } from './LockGuard';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Listeners that may navigate, so they mount once the navigator is ready. */
function AppListeners(): ReactNode {
  useAppMaintenance();
  useDraftRestoration();
  useOpenedFiles();
  return <TimerAlerts />;
}

/** With Metro's inline requires, `getComponent` loads a screen on first use. */
const RootStack = memo(function RootStackContent(): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* iOS's swipe to go back would compete with the swipe that finishes a step. */}
      <Stack.Screen
        name="Player"
        getComponent={() => PlayerScreen}
        layout={renderPlayerScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Group screenLayout={renderGuardedScreen}>
        <Stack.Screen name="NewBoard" getComponent={() => NewBoardScreen} />
        <Stack.Screen
          name="BoardEditor"
          getComponent={() => BoardEditorScreen}
        />
        <Stack.Screen name="ItemEditor" getComponent={() => ItemEditorScreen} />
        <Stack.Screen
          name="LibraryPicker"
          getComponent={() => LibraryPickerScreen}
        />
        <Stack.Screen
          name="ReorderBoards"
          getComponent={() => ReorderBoardsScreen}
        />
        <Stack.Screen name="Profiles" getComponent={() => ProfilesScreen} />
        <Stack.Screen
          name="ProfileEditor"
          getComponent={() => ProfileEditorScreen}
        />
        <Stack.Screen name="ShareBoard" getComponent={() => ShareBoardScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="Print" getComponent={() => PrintScreen} />
        <Stack.Screen
          name="PasscodeSetup"
          getComponent={() => PasscodeSetupScreen}
        />
        <Stack.Screen name="TimerSound" getComponent={() => TimerSoundScreen} />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
});

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
      {isReady && <AppListeners />}
    </NavigationContainer>
  );
}
