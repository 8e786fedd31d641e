import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '@veduta/app/testing/renderApp';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const NIGHT_SNAPSHOT = buildSnapshot({fetchedAt: '2027-04-14T23:30:00+02:00', isDaylight: false});

/** The props that the root stack's native screens receive, lowest first. */
function listNativeScreens() {
  return screen.UNSAFE_root.findAll(({type, props}) => /^RNS(Modal)?Screen$/.test(String(type)) && props.stackPresentation).map(({props}) => props);
}

test.each([
  [['Privacy'], ['push']],
  [['Cities'], ['pageSheet']],
  [
    ['Credits', 'Privacy'],
    ['pageSheet', 'pageSheet'],
  ],
  [['NotificationOffer'], ['formSheet']],
])('over the tabs, %j is presented as %j', async (routeNames, expectedPresentations) => {
  const {runtime} = await setUpTwoCities();
  await renderApp(
    runtime,
    ['Tabs', ...routeNames].map(name => ({name})),
  );
  expect(listNativeScreens().map(props => props.stackPresentation)).toEqual(['push', ...expectedPresentations]);
});

describe('the status bar of the native screen', () => {
  beforeEach(async () => renderApp((await setUpTwoCities({snapshot: NIGHT_SNAPSHOT})).runtime));

  test('is light over a night sky', () => {
    expect(listNativeScreens()[0].statusBarStyle).toBe('light');
  });

  test('follows a change of tab', async () => {
    await userEvent.press(screen.getByText('Settings'));
    expect(listNativeScreens()[0].statusBarStyle).toBe('dark');
  });
});
