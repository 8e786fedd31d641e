import {Directory, File, Paths} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {createWidget, widgetsDirectory} from 'expo-widgets';

import {IosWidget} from '@veduta/app/widgets/ios/IosWidget';
import {buildIosWidgetProps} from '@veduta/app/widgets/ios/iosWidgetProps';
import {WIDGET_SIZES, type WidgetImage} from '@veduta/app/widgets/widgetArt';
import type {WidgetHost} from '@veduta/app/widgets/widgetHost';
import {WIDE_CROP_HEIGHT} from '@veduta/domain/framing';

/** app.json declares the same name. */
const WIDGET_NAME = 'WeatherWidget';
/** WidgetKit has been reported to refuse images of 350,000 pixels. */
const IMAGE_WIDTHS = {square: 500, wide: 800};

/** The extension cannot read the app's files, so each crop is written to the app group's directory, once. */
async function writeSharedImage({uri, cropTop}: WidgetImage, isWide: boolean): Promise<File> {
  const sharedFile = new File(widgetsDirectory, `${Paths.parse(uri).name}-${cropTop.toFixed(3)}${isWide ? '-wide' : ''}.png`);
  if (!sharedFile.exists) {
    const picture = await ImageManipulator.manipulate(uri).renderAsync();
    const height = isWide ? Math.floor(WIDE_CROP_HEIGHT * picture.height) : picture.width;
    const crop = {originX: 0, originY: Math.round(cropTop * picture.height), width: picture.width, height};
    const croppedPicture = await ImageManipulator.manipulate(picture)
      .crop(crop)
      .resize({width: isWide ? IMAGE_WIDTHS.wide : IMAGE_WIDTHS.square})
      .renderAsync();
    // PNG keeps the transparent background of a town's model.
    const {uri: cropUri} = await croppedPicture.saveAsync({format: SaveFormat.PNG});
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
        const art = {...content.art};
        for (const size of WIDGET_SIZES) {
          const {image, isWide} = art[size];
          if (!image) continue;
          const sharedFile = await writeSharedImage(image, isWide);
          imageNames.add(sharedFile.name);
          art[size] = {...art[size], image: {uri: sharedFile.uri, cropTop: 0}};
        }
        entries.push({date, props: buildIosWidgetProps({...content, art})});
      }
      widget.updateTimeline(entries);
      deleteSharedImagesExcept(imageNames);
    },
  };
}
