import {NavigationContainer} from '@react-navigation/native';
import {renderAsync} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {AppProviders} from '@veduta/app/components/AppProviders';
import {AppNavigation} from '@veduta/app/components/navigation/AppNavigation';
import type {RootParams} from '@veduta/app/routes';
import type {Runtime} from '@veduta/app/runtime/runtime';

async function renderWithProviders(runtime: Runtime, element: ReactElement) {
  // Retry and garbage-collection timers would outlive the test.
  const {queries, mutations} = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({queries: {...queries, retry: false, gcTime: Infinity}, mutations: {...mutations, gcTime: Infinity}});
  await renderAsync(<AppProviders runtime={runtime}>{element}</AppProviders>);
}

/** Renders the whole app, with `routes` as its stack of screens. Passing `routes` skips onboarding. */
export async function renderApp(runtime: Runtime, routes?: {name: keyof RootParams; params?: object}[]) {
  if (routes) {
    await runtime.preferences.updateState({hasOnboarded: true});
  }
  return renderWithProviders(runtime, <AppNavigation initialState={routes && {routes}} />);
}

export function renderComponent(runtime: Runtime, element: ReactElement) {
  return renderWithProviders(runtime, <NavigationContainer>{element}</NavigationContainer>);
}
