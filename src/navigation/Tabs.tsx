import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { TabBar, type TabBarItem } from '../components/ui';
import { BusinessScreen } from '../screens/account/BusinessScreen';

const TAB_ICONS = {
  Messages: 'chatbubble',
  Calls: 'call',
  Voicemail: 'recording',
  Contacts: 'people',
  Business: 'storefront',
} as const;

type TabName = keyof typeof TAB_ICONS;

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const items = state.routes.map(({ key, name }, index): TabBarItem => ({
    label: name,
    icon: TAB_ICONS[name as TabName],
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
    Business: BusinessScreen,
  },
});
