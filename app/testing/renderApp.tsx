import {renderAsync} from '@testing-library/react-native';

import {AppProviders} from '@veduta/app/AppProviders';
import {AppNavigation} from '@veduta/app/components/navigation/AppNavigation';
import type {RootParams} from '@veduta/app/routes';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {FakeDialog} from '@veduta/app/testing/FakeSystemUi';

/** Retry and garbage-collection timers would outlive the test. */
export function disableQueryTimers(runtime: Runtime) {
  const {queries, mutations} = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({queries: {...queries, retry: false, gcTime: Infinity}, mutations: {...mutations, gcTime: Infinity}});
  return runtime;
}

/** Renders the whole app, with `routes` as its stack of screens. Passing `routes` skips onboarding. */
export async function renderApp(runtime: Runtime, routes?: {name: keyof RootParams; params?: object}[]) {
  if (routes) {
    await runtime.preferences.updateState({hasOnboarded: true});
  }
  disableQueryTimers(runtime);
  await renderAsync(
    <AppProviders runtime={runtime}>
      <AppNavigation initialState={routes && {routes}} />
      <FakeDialog system={runtime.services.system} />
    </AppProviders>,
  );
}
