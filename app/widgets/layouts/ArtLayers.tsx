import type {ReactElement} from 'react';

import type {Frame, LayoutProps} from '@veduta/app/widgets/layouts/widgetViews';
import type {WidgetImage} from '@veduta/app/widgets/widgetArt';
import {SCENE_ASPECT_RATIO, type Size, TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';

/** Of a framed picture's side. */
const FRAME_BORDER_FRACTION = 0.04;

/** Where one size of widget puts its art. */
export interface ArtGeometry {
  imageFrame: Frame;
  /** The outer edge of a framed image. */
  framedImageFrame: Frame;
  /** The scrim is at full strength within this size from the top left corner, and then fades. */
  textSize: Size;
}

const SCRIM_FADE_LENGTHS = {down: 44, right: 64};

export function toTransparent(color: string): string {
  return `${color.slice(0, '#rrggbb'.length)}00`;
}

/** Positions the whole picture in a clipping box, so that the box shows the crop. A box that is taller than wide shows more of the picture. */
function getPictureFrame({cropTop}: WidgetImage, boxSize: Size): Frame {
  const width = Math.max(boxSize.width, boxSize.height * SCENE_ASPECT_RATIO);
  const height = width / SCENE_ASPECT_RATIO;
  return {width, height, left: (boxSize.width - width) / 2, top: -Math.min(cropTop * height, height - boxSize.height)};
}

/** Returns one of `bandCount` horizontal bands of `frame`. Opaque bands get an `overlap`, so that rounding to pixels leaves no seam. */
function getBand(frame: Frame, bandIndex: number, bandCount: number, overlap = 0): Frame {
  const [top, bottom] = [bandIndex, bandIndex + 1].map(edgeIndex => Math.ceil((frame.height * edgeIndex) / bandCount));
  return {...frame, top: frame.top + top, height: bottom - top + overlap};
}

function insetByBorder({left, top, width, height}: Frame): Frame {
  const border = Math.ceil(width * FRAME_BORDER_FRACTION);
  return {left: left + border, top: top + border, width: width - 2 * border, height: height - 2 * border};
}

/** An Android widget's gradient has two colors, so longer ones are drawn in bands. */
export function ArtLayers({views, size, art, geometry}: Omit<LayoutProps, 'weather'> & {geometry: ArtGeometry}): ReactElement {
  const {Gradient, Layers, Picture, Stack} = views;
  const {backdropColors, fadeFraction, image, isFramed, isWide, scrimColor} = art;
  const {textSize} = geometry;
  const widgetFrame = {left: 0, top: 0, ...size};
  const unframedImageFrame = isWide ? widgetFrame : geometry.imageFrame;
  const imageFrame = isFramed ? insetByBorder(geometry.framedImageFrame) : unframedImageFrame;
  const scrimFadeFrame = isWide ? {...widgetFrame, left: textSize.width, width: SCRIM_FADE_LENGTHS.right} : {...widgetFrame, top: textSize.height, height: SCRIM_FADE_LENGTHS.down};
  const fadeFrame = {...imageFrame, width: Math.round(imageFrame.width * fadeFraction)};

  return (
    <Layers frame={widgetFrame}>
      {backdropColors.slice(1).map((color, index) => (
        <Gradient key={index} frame={getBand(widgetFrame, index, backdropColors.length - 1, 1)} from={backdropColors[index]} to={color} />
      ))}
      {isFramed && <Stack frame={geometry.framedImageFrame} background={TEXT_OVERLAY_COLORS.white.text} radius={3} />}
      {image && (
        <Layers frame={imageFrame}>
          <Picture uri={image.uri} frame={getPictureFrame(image, imageFrame)} />
        </Layers>
      )}
      {fadeFraction > 0 &&
        backdropColors.map((color, index) => <Gradient key={index} frame={getBand(fadeFrame, index, backdropColors.length)} from={color} to={toTransparent(color)} isHorizontal />)}
      <Stack frame={{...widgetFrame, ...textSize}} background={scrimColor} />
      <Gradient frame={scrimFadeFrame} from={scrimColor} to={toTransparent(scrimColor)} isHorizontal={isWide} />
    </Layers>
  );
}
