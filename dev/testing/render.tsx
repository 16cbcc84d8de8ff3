import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, render, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { setServerReachable } from '../../src/api/connection';
import { AppProviders } from '../../src/AppProviders';
import { useSessionStore } from '../../src/auth/sessionStore';
import { OverlayHost } from '../../src/components/ui';
import { AppNavigation } from '../../src/navigation/AppNavigation';
import type { TestApp } from './testApp';

type RootParamList = ReactNavigation.RootParamList;

const CONTENT_TEST_ID = 'app-content';

function resetSession() {
  useSessionStore.setState(useSessionStore.getInitialState(), true);
}

// A call and its timers outlive the React tree, and end with the session.
afterEach(() => {
  cleanup();
  resetSession();
});

/** Returns a wrapper whose first render is a cold start of the app. */
function createWrapper({ services }: TestApp) {
  resetSession();
  setServerReachable(true);
  return function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        <View testID={CONTENT_TEST_ID} />
        {children}
      </AppProviders>
    );
  };
}

async function waitUntilStarted() {
  await screen.findByTestId(CONTENT_TEST_ID, { includeHiddenElements: true });
}

/** Renders the whole app with `routes` as its stack, or at its first screen without them. */
export async function renderRoutes(app: TestApp, routes?: InitialState['routes']) {
  render(<AppNavigation initialState={routes && { routes }} />, { wrapper: createWrapper(app) });
  await waitUntilStarted();
}

/** Renders the whole app. With `routeName`, that screen is open above the tabs. */
export async function renderApp<Name extends keyof RootParamList>(
  app: TestApp,
  routeName?: Name,
  params?: RootParamList[Name],
) {
  const parentRoutes = routeName === 'Tabs' ? [] : [{ name: 'Tabs' }];
  await renderRoutes(app, routeName && [...parentRoutes, { name: routeName, params }]);
}

/** Renders the whole app with the tab `tabName` selected. */
export async function renderTab(
  app: TestApp,
  tabName: NonNullable<NonNullable<RootParamList['Tabs']>['screen']>,
) {
  await renderRoutes(app, [{ name: 'Tabs', state: { routes: [{ name: tabName }] } }]);
}

/** Renders one component inside the app's providers, without the screens. */
export async function renderComponent(app: TestApp, element: ReactElement) {
  render(
    <NavigationContainer>
      {element}
      <OverlayHost />
    </NavigationContainer>,
    { wrapper: createWrapper(app) },
  );
  await waitUntilStarted();
}

/** Renders one hook inside the app's providers. */
export async function renderAppHook<Result>(app: TestApp, useHook: () => Result) {
  const view = renderHook(useHook, { wrapper: createWrapper(app) });
  await waitUntilStarted();
  return view;
}

/** Turns airplane mode off or on. Going online also reconnects the event socket. */
export async function setOnline({ server }: TestApp, isOnline: boolean) {
  server.isReachable = isOnline;
  await act(async () => onlineManager.setOnline(isOnline));
  await act(async () => server.emitEvent({ type: 'ready' }));
}
