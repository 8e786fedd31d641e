import {type ReactElement, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, Image, LinearGradient, Mask, Rect, Stop} from 'react-native-svg';

import {Box} from '@veduta/app/components/core';
import {getContainedFrame} from '@veduta/app/components/town/pictureFrame';
import {PreviewImage} from '@veduta/app/components/town/PreviewImage';
import {SKY_VIEW_BOX} from '@veduta/app/components/town/SkyShapes';
import {UnpaintedTown} from '@veduta/app/components/town/UnpaintedTown';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {usePreviewUri} from '@veduta/app/hooks/usePreview';
import {TOWN_MODEL} from '@veduta/app/previews/townModel';
import {PREVIEW_PHRASE} from '@veduta/app/theme/skyThemes';
import {PREVIEW_SIZE} from '@veduta/domain/preview';

/** Fractions of the width, between which the white model gives way to color. */
const BLEND = {start: 0.38, end: 0.5};
const ASPECT_RATIO = 0.94;
/** It crops the ground under the town, so that a tall tower clears the header. */
const INSETS = {bottomInset: -14};

function ModelHalf({uri}: {uri: string}): ReactElement {
  const gradientId = useId();
  const maskId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={SKY_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={BLEND.start} stopColor="white" />
          <Stop offset={BLEND.end} stopColor="black" />
        </LinearGradient>
        <Mask id={maskId}>
          <Rect {...PREVIEW_SIZE} fill={`url(#${gradientId})`} />
        </Mask>
      </Defs>
      <Image href={{uri}} {...PREVIEW_SIZE} mask={`url(#${maskId})`} />
    </Svg>
  );
}

/** A town by day, unpainted on the left and in Miniature on the right. It is decorative. */
export function HalfPaintedTown({placeId}: {placeId: string}): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const modelUri = usePreviewUri({...TOWN_MODEL, placeId, time: 'day'});
  const paintedUri = usePreviewUri({...TOWN_MODEL, style: 'miniature', placeId, time: 'day'});

  return (
    <Box aria-hidden width="100%" overflow="hidden" onLayout={handleLayout} style={{aspectRatio: ASPECT_RATIO}}>
      <UnpaintedTown placeId={placeId} phrase={PREVIEW_PHRASE} {...INSETS} />
      {paintedUri !== null && (
        <Box style={getContainedFrame(size, INSETS)}>
          <PreviewImage source={paintedUri} />
          {modelUri !== null && <ModelHalf uri={modelUri} />}
        </Box>
      )}
    </Box>
  );
}
