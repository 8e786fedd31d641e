import AsyncStorage from '@react-native-async-storage/async-storage';

import {IosWidget} from '@veduta/app/widgets/ios/IosWidget';
import {buildIosWidgetProps} from '@veduta/app/widgets/ios/iosWidgetProps';
import {loadIosLayout} from '@veduta/app/widgets/testing/iosWidgetRuntime';
import {EXPECTED_LABEL, EXPECTED_TEXTS, setUpTokyoWidget, STORM_SNAPSHOT, TOKYO_SCENE} from '@veduta/app/widgets/testing/setUpTokyoWidget';
import {TOKYO} from '@veduta/domain/testing/buildScene';

const RUNTIME_BUILD_TIMEOUT_MS = 600_000;
/** The extension draws a view that it does not know as a blank. */
const KNOWN_VIEWS = ['HStackView', 'VStackView', 'ZStackView', 'ImageView', 'RectangleView', 'SpacerView', 'TextView'];

let renderLayout;
let timelineProps;
let stormProps;

async function loadTimelineProps(snapshot?) {
  const {getTimeline} = await setUpTokyoWidget(snapshot);
  return getTimeline().map(({content}) => buildIosWidgetProps(content));
}

beforeAll(async () => {
  renderLayout = loadIosLayout(IosWidget);
  timelineProps = await loadTimelineProps();
  await AsyncStorage.clear();
  [stormProps] = await loadTimelineProps(STORM_SNAPSHOT);
}, RUNTIME_BUILD_TIMEOUT_MS);

const listProps = (views, name: string) => views.flatMap(view => view.props[name] ?? []);

describe.each([
  ['systemSmall', EXPECTED_TEXTS.small],
  ['systemMedium', EXPECTED_TEXTS.medium],
  ['systemLarge', EXPECTED_TEXTS.large],
])('%s', (widgetFamily, expectedTexts) => {
  test('12. With a second saved city as the widget city, it shows that city’s weather and latest scene', () => {
    const views = renderLayout(timelineProps[0], {widgetFamily});
    expect(listProps(views, 'text')).toEqual(expectedTexts);
    expect(listProps(views, 'uiImage')).toEqual([expect.stringContaining(TOKYO_SCENE.id)]);
  });

  test.each([
    {$type: 'widgetURL', url: `veduta://weather?cityId=${TOKYO.id}`},
    {$type: 'accessibilityLabel', label: EXPECTED_LABEL},
  ])('its root has the modifier %j', modifier => {
    const [root] = renderLayout(timelineProps[0], {widgetFamily});
    expect(root.props.modifiers).toContainEqual(modifier);
  });

  test('it says when the rain ends', () => {
    expect(listProps(renderLayout(stormProps, {widgetFamily}), 'text')).toContain('Rain until 17:00');
  });

  test('an alert gets a badge', () => {
    expect(listProps(renderLayout(stormProps, {widgetFamily}), 'systemName')).toContain('exclamationmark.triangle.fill');
  });

  test('the last entry only asks the user to open the app', () => {
    expect(listProps(renderLayout(timelineProps.at(-1), {widgetFamily}), 'text')).toEqual(['Open to refresh']);
  });

  test.each([{colorScheme: 'light'}, {colorScheme: 'dark', widgetRenderingMode: 'accented'}])('every entry, and empty props, render known views with %j', environment => {
    const views = [{}, stormProps, ...timelineProps].flatMap(props => renderLayout(props, {widgetFamily, ...environment}));
    expect(views.map(view => view.type).filter(type => !KNOWN_VIEWS.includes(type))).toEqual([]);
  });
});

test('the props hold no null or undefined, which UserDefaults rejects', () => {
  const listLeaves = value => (value && typeof value === 'object' ? Object.values(value).flatMap(listLeaves) : [value]);
  expect(listLeaves(timelineProps).filter(leaf => leaf === null || leaf === undefined)).toEqual([]);
});
