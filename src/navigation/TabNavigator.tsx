import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Deferred } from '../components/Deferred';
import { TabBarSpaceContext } from '../hooks/useBottomInset';
import { useLayout } from '../hooks/useLayout';
import { useIsLocked } from '../hooks/useLock';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { FloatingTabBar, getTabBarSpace } from './FloatingTabBar';
import { renderGuardedScreen } from './LockGuard';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <Deferred>
      <FloatingTabBar {...props} />
    </Deferred>
  );
}

export function TabNavigator(): ReactNode {
  const isLocked = useIsLocked();
  const { isShort } = useLayout();
  return (
    <TabBarSpaceContext value={isLocked ? 0 : getTabBarSpace(isShort)}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Group screenLayout={renderGuardedScreen}>
          <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
          <Tab.Screen name="History" getComponent={() => HistoryScreen} />
          <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
        </Tab.Group>
      </Tab.Navigator>
    </TabBarSpaceContext>
  );
}
