import {Asset} from 'expo-asset';
import {Directory, File, Paths} from 'expo-file-system';
import {ImageManipulator} from 'expo-image-manipulator';
import {createWidget, widgetsDirectory} from 'expo-widgets';

import {saveJpeg} from '@veduta/app/scenes/export';
import {IosWidget} from '@veduta/app/widgets/ios/IosWidget';
import {buildIosWidgetProps} from '@veduta/app/widgets/ios/iosWidgetProps';
import type {WidgetHost} from '@veduta/app/widgets/widgetHost';
import type {WidgetImage} from '@veduta/app/widgets/widgetPicture';

/** app.json declares the same name. */
const WIDGET_NAME = 'WeatherWidget';
/** WidgetKit has been reported to refuse images of 350,000 pixels. */
const IMAGE_SIZE = {width: 500, height: 500};

/** The extension cannot read the app's files, so each crop is written to the app group's directory, once. */
async function writeSharedImage({source, cropTop}: WidgetImage): Promise<File> {
  const asset = typeof source === 'number' ? await Asset.fromModule(source).downloadAsync() : null;
  const sourceUri = asset?.localUri ?? String(source);
  const sharedFile = new File(widgetsDirectory, `${asset?.hash ?? Paths.parse(sourceUri).name}-${cropTop.toFixed(3)}.jpg`);
  if (!sharedFile.exists) {
    const picture = await ImageManipulator.manipulate(sourceUri).renderAsync();
    const crop = {originX: 0, originY: Math.round(cropTop * picture.height), width: picture.width, height: picture.width};
    const cropUri = await saveJpeg(ImageManipulator.manipulate(picture).crop(crop).resize(IMAGE_SIZE));
    await new File(cropUri).move(sharedFile);
  }
  return sharedFile;
}

function deleteSharedImagesExcept(retainedNames: Set<string>): void {
  const entries = new Directory(widgetsDirectory).list();
  entries.filter(entry => !retainedNames.has(entry.name)).forEach(entry => entry.delete());
}

export function createIosWidgetHost(): WidgetHost {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    async showTimeline(timeline) {
      const entries = [];
      const imageNames = new Set<string>();
      for (const {date, content} of timeline) {
        const small = await writeSharedImage(content.images.small);
        const medium = await writeSharedImage(content.images.medium);
        imageNames.add(small.name).add(medium.name);
        entries.push({date, props: buildIosWidgetProps(content, {small: small.uri, medium: medium.uri})});
      }
      widget.updateTimeline(entries);
      deleteSharedImagesExcept(imageNames);
    },
  };
}
