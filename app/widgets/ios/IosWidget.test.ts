import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {IosWidget} from '@veduta/app/widgets/ios/IosWidget';
import {buildIosWidgetProps} from '@veduta/app/widgets/ios/iosWidgetProps';
import {loadIosLayout} from '@veduta/app/widgets/testing/iosWidgetRuntime';
import {buildScene, TOKYO} from '@veduta/domain/testing/buildScene';

const RUNTIME_BUILD_TIMEOUT_MS = 600_000;
/** The extension draws a view that it does not know as a blank. */
const KNOWN_VIEWS = ['HStackView', 'VStackView', 'ZStackView', 'ImageView', 'RectangleView', 'SpacerView', 'TextView'];
const TOKYO_SCENE = buildScene({place: TOKYO});

let renderLayout;
let timelineProps;

beforeAll(async () => {
  renderLayout = loadIosLayout(IosWidget);
  const {getTimeline} = await setUpTwoCities({preferences: {widgetCityId: TOKYO.id}, scenes: [TOKYO_SCENE, buildScene()]});
  timelineProps = getTimeline().map(({content}) => buildIosWidgetProps(content, {small: content.images.small.source, medium: content.images.medium.source}));
}, RUNTIME_BUILD_TIMEOUT_MS);

const listProps = (views, name: string) => views.flatMap(view => view.props[name] ?? []);

describe.each([
  ['systemSmall', ['Tokyo', 'H 19° L 9°', '20°']],
  ['systemMedium', ['Tokyo', '20°', 'Mostly sunny', 'H 19° L 9°', '14:05 · Apple Weather']],
])('%s', (widgetFamily, expectedTexts) => {
  test('12. With a second saved city as the widget city, it shows that city’s weather and latest scene', () => {
    const views = renderLayout(timelineProps[0], {widgetFamily});
    expect(listProps(views, 'text')).toEqual(expectedTexts);
    expect(listProps(views, 'systemName')).toEqual(['sun.max']);
    expect(listProps(views, 'uiImage')).toEqual([expect.stringContaining(TOKYO_SCENE.id)]);
  });

  test('its root links to the city and has a screen reader label', () => {
    const [root] = renderLayout(timelineProps[0], {widgetFamily});
    expect(root.props.modifiers).toContainEqual({$type: 'widgetURL', url: `veduta://weather?cityId=${TOKYO.id}`});
    expect(root.props.modifiers).toContainEqual({$type: 'accessibilityLabel', label: 'Tokyo, 20°, Mostly sunny, high 19°, low 9°'});
  });

  test('the last entry only asks the user to open the app', () => {
    expect(listProps(renderLayout(timelineProps.at(-1), {widgetFamily}), 'text')).toEqual(['Open to refresh']);
  });

  test.each([{colorScheme: 'light'}, {colorScheme: 'dark', widgetRenderingMode: 'accented'}])('every entry, and empty props, render known views with %j', environment => {
    const views = [{}, ...timelineProps].flatMap(props => renderLayout(props, {widgetFamily, ...environment}));
    expect(views.map(view => view.type).filter(type => !KNOWN_VIEWS.includes(type))).toEqual([]);
  });
});

test('the props hold no null or undefined, which UserDefaults rejects', () => {
  const listLeaves = value => (value && typeof value === 'object' ? Object.values(value).flatMap(listLeaves) : [value]);
  expect(listLeaves(timelineProps).filter(leaf => typeof leaf !== 'string')).toEqual([]);
});
