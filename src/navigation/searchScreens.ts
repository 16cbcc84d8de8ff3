import { SearchScreen } from '../screens/search/SearchScreen';

export const searchScreens = {
  Search: { screen: SearchScreen, options: { animation: 'fade', animationDuration: 150 } },
} as const;
