import {fireEventAsync, screen, within} from '@testing-library/react-native';

import {PARIS_CHOICES} from '@veduta/app/creation/testing/sceneChoices';
import {loadSceneRuntime} from '@veduta/app/scenes/testing/sceneRuntime';
import {emitNativeEvent, getNativeView} from '@veduta/app/testing/nativeControls';
import {renderApp} from '@veduta/app/testing/renderApp';
import {TEST_NOW} from '@veduta/app/testing/testServices';
import {addTestCity, setWeatherHandlers} from '@veduta/app/weather/testing/cities';
import {NO_SUBSCRIPTION} from '@veduta/domain/subscription';
import {PARIS} from '@veduta/domain/testing/buildScene';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

/** Renders the app for a user in Paris, on `tab` or on the `route` above it. */
export async function renderSceneApp({tab = 'Gallery', route = null, scenes = [], packCredits = 20, weatherFetchedAt = TEST_NOW, placeDetails = {}, ownChoices = {}} = {}) {
  const fixture = await loadSceneRuntime(scenes);
  const credits = {purchaseUserId: crypto.randomUUID(), balance: {subscription: 0, pack: packCredits}, subscription: NO_SUBSCRIPTION, pendingProOffer: false};
  setWeatherHandlers(fixture.network, buildSnapshot({fetchedAt: weatherFetchedAt.toISOString()}));
  fixture.network.setHandler('GET /places/at', () => ({place: PARIS, neighborhood: null, landmarks: ['Eiffel Tower'], nearbyCity: null, ...placeDetails}));
  fixture.network.setHandler('GET /places/scene-choices', ({query}) => (query.useNearbyCity ? PARIS_CHOICES : {...PARIS_CHOICES, ...ownChoices}));
  fixture.network.setHandler('GET /credits', () => credits);
  await addTestCity(fixture.runtime);
  await renderApp(fixture.runtime, [{name: 'Tabs', params: {screen: tab}}, ...(route ? [route] : [])]);
  return {...fixture, credits, listPostedJobs: () => fixture.network.getRequests('POST /scenes').map(request => request.body)};
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function pressAlertButton(name: string) {
  await fireEventAsync.press(within(await screen.findByTestId('dialog')).getByRole('button', {name}));
}

/** Chooses an action or an option in a native menu. */
export function selectMenuItem(label: string) {
  const view = getNativeView(props => props.label === label);
  return view.props.onIsOnChange ? emitNativeEvent(view, 'onIsOnChange', {isOn: true}) : emitNativeEvent(view, 'onButtonPress', {});
}
