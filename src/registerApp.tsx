import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import type { Services } from './services/services';

/** Starts the app. Each entry calls it once, with its own services. */
export function registerApp(services: Services): void {
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
