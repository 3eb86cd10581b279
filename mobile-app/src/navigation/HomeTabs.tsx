import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { formatBadgeCount } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ActiveScreen } from '@/features/incidents/screens/ActiveScreen';
import { RecentScreen } from '@/features/incidents/screens/RecentScreen';
import { useUnreadCount } from '@/features/messages/hooks/useThreads';
import { ThreadsScreen } from '@/features/messages/screens/ThreadsScreen';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';
import { SessionTasks } from './SessionTasks';

const Tab =
  createBottomTabNavigator<Record<'Active' | 'Recent' | 'Messages' | 'Profile', undefined>>();

const TAB_BAR_HEIGHT = 58;

function buildIconOption(icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? 'primary' : 'secondaryText'}
      />
    ),
  };
}

function renderTabLabel({ focused, children }: { focused: boolean; children: string }) {
  return (
    <AppText
      variant="caption"
      color={focused ? 'primary' : 'secondaryText'}
      allowFontScaling={false}
    >
      {children}
    </AppText>
  );
}

export function HomeTabs() {
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const badgeOptions = unreadCount > 0 && {
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarAccessibilityLabel: `Messages, ${unreadCount} unread`,
  };

  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabel: renderTabLabel,
          tabBarBadgeStyle: { top: -2, end: -8, fontSize: 11, fontWeight: '700' },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        <Tab.Screen
          name="Active"
          component={ActiveScreen}
          options={buildIconOption('pulse-outline', 'pulse')}
        />
        <Tab.Screen
          name="Recent"
          component={RecentScreen}
          options={buildIconOption('time-outline', 'time')}
        />
        <Tab.Screen
          name="Messages"
          component={ThreadsScreen}
          options={{ ...buildIconOption('chatbubbles-outline', 'chatbubbles'), ...badgeOptions }}
        />
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={buildIconOption('person-circle-outline', 'person-circle')}
        />
      </Tab.Navigator>
      <SessionTasks />
    </>
  );
}
