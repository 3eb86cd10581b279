import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatBadgeCount } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ActiveScreen } from '@/features/incidents/screens/ActiveScreen';
import { RecentScreen } from '@/features/incidents/screens/RecentScreen';
import { useUnreadCount } from '@/features/messages/hooks/useThreads';
import { ThreadsScreen } from '@/features/messages/screens/ThreadsScreen';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';
import { TEXT_STYLES, useColors } from '@/theme';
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

export function HomeTabs() {
  const colors = useColors();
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
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarLabelStyle: TEXT_STYLES.caption,
          tabBarAllowFontScaling: false,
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
