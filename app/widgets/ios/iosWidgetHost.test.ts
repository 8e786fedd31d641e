import {createIosWidgetHost} from '@veduta/app/widgets/ios/iosWidgetHost';
import {getWidgetArt, WIDGET_SIZES} from '@veduta/app/widgets/widgetArt';

const mockSharedUris = new Set<string>();
const mockUpdateTimeline = jest.fn();
const mockCrop = jest.fn().mockReturnThis();

jest.mock('expo-widgets', () => ({widgetsDirectory: 'file:///group/', createWidget: () => ({updateTimeline: mockUpdateTimeline})}));
jest.mock('expo-image-manipulator', () => {
  const renderAsync = async () => ({width: 540, height: 960, saveAsync: async () => ({uri: 'file:///cache/crop.jpg'})});
  return {SaveFormat: {}, ImageManipulator: {manipulate: () => ({crop: mockCrop, resize: jest.fn().mockReturnThis(), renderAsync})}};
});
jest.mock('expo-file-system', () => {
  const {posix} = require('node:path');
  const createFile = (...segments: string[]) => {
    const uri = segments.join('');
    return {uri, name: posix.basename(uri), exists: mockSharedUris.has(uri), move: async target => mockSharedUris.add(target.uri), delete: () => mockSharedUris.delete(uri)};
  };
  return {Paths: posix, File: jest.fn(createFile), Directory: jest.fn(() => ({list: () => [...mockSharedUris].map(uri => createFile(uri))}))};
});

function buildTimeline(fileName: string) {
  const pictures = {scene: null, modelUri: `file:///previews/${fileName}.webp`};
  const content = {art: Object.fromEntries(WIDGET_SIZES.map(size => [size, getWidgetArt(pictures, null, size)])), url: 'veduta://weather', summary: 'Paris'};
  return [new Date(0), new Date(1)].map(date => ({date, content}));
}

const listSharedUris = (fileName: string) => ['0.226', '0.351', '0.288'].map(cropTop => `file:///group/${fileName}-${cropTop}.png`);

beforeEach(() => {
  mockSharedUris.clear();
  jest.clearAllMocks();
});

test('the timeline refers to images in the app group’s directory', async () => {
  await createIosWidgetHost().showTimeline(buildTimeline('first'));
  const [{props}] = mockUpdateTimeline.mock.lastCall[0];
  expect(WIDGET_SIZES.map(size => props.art[size].image.uri)).toEqual(listSharedUris('first'));
});

test('each crop is written once, however many entries and updates use it', async () => {
  const host = createIosWidgetHost();
  await host.showTimeline(buildTimeline('first'));
  await host.showTimeline(buildTimeline('first'));
  expect(mockCrop.mock.calls.flat()).toEqual([217, 337, 277].map(originY => ({originX: 0, originY, width: 540, height: 540})));
});

test('the images of an earlier timeline are deleted', async () => {
  const host = createIosWidgetHost();
  await host.showTimeline(buildTimeline('first'));
  await host.showTimeline(buildTimeline('second'));
  expect([...mockSharedUris]).toEqual(listSharedUris('second'));
});

test('a wide crop has the shape of the medium widget', async () => {
  const [entry] = buildTimeline('first');
  entry.content.art.medium.isWide = true;
  await createIosWidgetHost().showTimeline([entry]);
  expect(mockCrop).toHaveBeenCalledWith({originX: 0, originY: 337, width: 540, height: 256});
});
