import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { TabBar, type TabBarItem } from '../components/ui';
import { useUnreadCounts } from '../messaging/useUnreadCounts';
import { BusinessScreen } from '../screens/account/BusinessScreen';
import { CallsScreen } from '../screens/calling/CallsScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { MessagesScreen } from '../screens/messaging/MessagesScreen';
import { VoicemailScreen } from '../screens/voicemail/VoicemailScreen';

const TAB_ICONS = {
  Messages: 'chatbubble',
  Calls: 'call',
  Voicemail: 'recording',
  Contacts: 'people',
  Business: 'storefront',
} as const;

type TabName = keyof typeof TAB_ICONS;

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const unreadCounts = useUnreadCounts();
  const badgeCounts: Partial<Record<TabName, number>> = {
    Messages: unreadCounts?.messages,
    Calls: unreadCounts?.calls,
    Voicemail: unreadCounts?.voicemails,
  };
  const items = state.routes.map(({ key, name }, index): TabBarItem => ({
    label: name,
    icon: TAB_ICONS[name as TabName],
    badgeCount: badgeCounts[name as TabName],
    isSelected: index === state.index,
    onPress() {
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    },
  }));
  return <TabBar items={items} />;
}

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <MainTabBar {...props} />,
  screens: {
    Messages: MessagesScreen,
    Calls: CallsScreen,
    Voicemail: VoicemailScreen,
    Contacts: ContactsScreen,
    Business: BusinessScreen,
  },
});
