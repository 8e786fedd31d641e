import {AppRegistry, NativeModules} from 'react-native';

import {waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {SCHEME_COLORS} from '@veduta/app/theme';
import {androidWidgetHost} from '@veduta/app/widgets/android/androidWidgetHost';
import {EXPECTED_LABEL, EXPECTED_TEXTS, setUpTokyoWidget, STORM_SNAPSHOT, TOKYO_SCENE} from '@veduta/app/widgets/testing/setUpTokyoWidget';
import {TOKYO} from '@veduta/domain/testing/buildScene';

// The real library runs down to its native module, which receives the view trees.
jest.mock('react-native-android-widget', () => {
  const reactNative = require('react-native');
  reactNative.NativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    getWidgetInfo: async widgetName => [{widgetName, widgetId: 1, width: 170, height: 170, screenInfo: mockScreenInfo}],
  };
  reactNative.Platform.OS = 'android';
  return jest.requireActual('react-native-android-widget');
});

let mockScreenInfo;

beforeEach(() => {
  mockScreenInfo = {screenWidthDp: 411, screenHeightDp: 914};
});

const CELL_SIZES = {SmallWeather: {width: 170, height: 170}, MediumWeather: {width: 358, height: 170}, LargeWeather: {width: 358, height: 376}};

const listViews = view => [view, ...view.children.flatMap(listViews)];
const listProps = (views, name: string) => views.flatMap(view => view.props[name] ?? []);

async function setUpWidget(widgetName: string, snapshot?) {
  const context = await setUpTokyoWidget(snapshot);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  androidWidgetHost.registerTimelineLoader(context.runtime.widgets.loadTimeline);
  const runHeadlessTask = registerTask.mock.lastCall[1]();

  async function drawWidget(widgetAction: string, size = CELL_SIZES[widgetName]) {
    await runHeadlessTask({widgetAction, widgetName, widgetId: 1, screenInfo: mockScreenInfo, ...size});
    return listViews(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0].light);
  }
  return {...context, drawWidget};
}

describe.each([
  ['SmallWeather', EXPECTED_TEXTS.small],
  ['MediumWeather', EXPECTED_TEXTS.medium],
  ['LargeWeather', EXPECTED_TEXTS.large],
])('%s', (widgetName, expectedTexts) => {
  test('12. With a second saved city as the widget city, an added widget shows that city’s weather and latest scene', async () => {
    const {drawWidget} = await setUpWidget(widgetName);
    const views = await drawWidget('WIDGET_ADDED');
    expect(listProps(views, 'text')).toEqual(expectedTexts);
    expect(listProps(views, 'image')).toEqual([{uri: expect.stringContaining(TOKYO_SCENE.id)}]);
  });

  test('it says when the rain ends', async () => {
    const {drawWidget} = await setUpWidget(widgetName, STORM_SNAPSHOT);
    expect(listProps(await drawWidget('WIDGET_ADDED'), 'text')).toContain('Rain until 17:00');
  });

  test('a severe alert gets a red badge', async () => {
    const {drawWidget} = await setUpWidget(widgetName, STORM_SNAPSHOT);
    expect(listProps(await drawWidget('WIDGET_ADDED'), 'backgroundColor')).toContain(SCHEME_COLORS.light.danger);
  });

  test('its root links to the city', async () => {
    const {drawWidget} = await setUpWidget(widgetName);
    const [root] = await drawWidget('WIDGET_ADDED');
    expect(root.props).toMatchObject({clickAction: 'OPEN_URI', clickActionData: {uri: `veduta://weather?cityId=${TOKYO.id}`}});
  });

  test('its root has a screen reader label', async () => {
    const {drawWidget} = await setUpWidget(widgetName);
    const [root] = await drawWidget('WIDGET_ADDED');
    expect(root.props.accessibilityLabel).toBe(EXPECTED_LABEL);
  });

  test('a periodic update after the forecast has run out only asks the user to open the app', async () => {
    const {drawWidget, advanceMinutes} = await setUpWidget(widgetName);
    advanceMinutes(49 * 60);
    expect(listProps(await drawWidget('WIDGET_UPDATE'), 'text')).toEqual(['Open to refresh']);
  });

  test.each([
    {width: 130, height: 220},
    {width: 276, height: 260},
    {width: 109, height: 230},
    {width: 360, height: 120},
  ])('the picture covers its box in a cell of %j', async size => {
    const {drawWidget} = await setUpWidget(widgetName);
    const box = (await drawWidget('WIDGET_RESIZED', size)).find(view => view.children[0]?.type === 'ImageWidget');
    const {width, height, margin} = box.children[0].props;
    expect(Math.max(margin.top, margin.left)).toBeLessThanOrEqual(0);
    expect(Math.round(margin.top + height)).toBeGreaterThanOrEqual(box.props.height);
    expect(Math.round(margin.left + width)).toBeGreaterThanOrEqual(box.props.width);
  });
});

test('a new timeline redraws the widgets of every size', async () => {
  const {getTimeline} = await setUpTwoCities();
  const drawWidgetById = NativeModules.AndroidWidget.drawWidgetById.mockClear();
  await androidWidgetHost.showTimeline(getTimeline());
  await waitForBackgroundWork();
  expect(drawWidgetById.mock.calls.map(([, widgetName]) => widgetName)).toEqual(['SmallWeather', 'MediumWeather', 'LargeWeather']);
});

describe.each([
  ['phone', {screenWidthDp: 914, screenHeightDp: 411}, false],
  ['tablet', {screenWidthDp: 1280, screenHeightDp: 800}, true],
])('on a %s in landscape', (_device, screenInfo, isRedrawExpected) => {
  async function setUpLandscape() {
    const context = await setUpWidget('SmallWeather');
    mockScreenInfo = screenInfo;
    return {...context, drawWidgetById: NativeModules.AndroidWidget.drawWidgetById.mockClear()};
  }

  test(`a new timeline redraws: ${isRedrawExpected}`, async () => {
    const {drawWidgetById, getTimeline} = await setUpLandscape();
    await androidWidgetHost.showTimeline(getTimeline());
    await waitForBackgroundWork();
    expect(drawWidgetById.mock.calls.length > 0).toBe(isRedrawExpected);
  });

  test(`a periodic update redraws: ${isRedrawExpected}`, async () => {
    const {drawWidget, drawWidgetById} = await setUpLandscape();
    await drawWidget('WIDGET_ADDED');
    await drawWidget('WIDGET_UPDATE');
    expect(drawWidgetById.mock.calls.length > 1).toBe(isRedrawExpected);
  });
});
