import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box} from '@veduta/app/components/core';
import {Scrim} from '@veduta/app/components/scenes/Scrim';
import {CaptionText} from '@veduta/app/components/text';
import {getCoveringFrame} from '@veduta/app/components/town/pictureFrame';
import {PreviewImage} from '@veduta/app/components/town/PreviewImage';
import {UnpaintedTown} from '@veduta/app/components/town/UnpaintedTown';
import type {ImagePlan} from '@veduta/app/creation/imagePlan';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {usePreviewUri} from '@veduta/app/hooks/usePreview';
import {GUTTER, MAX_FONT_SCALES, type OverlayColor, RADII} from '@veduta/app/theme';
import {PREVIEW_PHRASE} from '@veduta/app/theme/skyThemes';
import {TOWN_NAME_REGIONS} from '@veduta/domain/framing';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** Previews have no measured overlay, so a fixed scrim keeps the status bar readable. */
const SCRIM = {opacity: 0.4, holdEnd: 0.08, fadeEnd: 0.26};

interface CreatePreviewProps {
  placeId: string;
  time: WeatherPhrase['time'];
  plan: ImagePlan | null;
  /** A preview has the town's default landmarks, whichever the plan names. */
  mayShowOtherLandmarks: boolean;
  overlay: OverlayColor;
}

/** Fills its parent with the town in the planned style, view and quality. The unpainted model shows until that has loaded. */
export function CreatePreview({placeId, time, plan, mayShowOtherLandmarks, overlay}: CreatePreviewProps): ReactElement {
  const intl = useIntl();
  const [size, handleLayout] = useLayoutSize();
  const topInset = useSafeAreaInsets().top;
  const uri = usePreviewUri(plan && {placeId, time, style: plan.style, view: plan.view, quality: plan.quality});
  // The panel's edge would cut through the title of an Illustration.
  const maxBottom = plan?.style === 'illustration' ? TOWN_NAME_REGIONS.illustration.top : 1;

  return (
    <Box onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <UnpaintedTown placeId={placeId} phrase={{...PREVIEW_PHRASE, time}} topInset={topInset} bottomInset={RADII.sheet} />
      <Box style={getCoveringFrame(size, maxBottom)}>{uri !== null && <PreviewImage source={uri} />}</Box>
      <Scrim overlay={{color: overlay, scrimOpacity: SCRIM.opacity}} holdEnd={SCRIM.holdEnd} fadeEnd={SCRIM.fadeEnd} />
      {uri !== null && (
        <Box background="darkArtChip" radius="tag" paddingX={6} paddingY={3} style={{position: 'absolute', right: GUTTER, bottom: RADII.sheet + 10}}>
          <CaptionText color="onDarkArt" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
            {intl.formatMessage({defaultMessage: 'Free preview', description: 'Label on the sample picture of the user’s town in Create'})}
            {mayShowOtherLandmarks && ` · ${intl.formatMessage({defaultMessage: 'Landmarks may differ', description: 'Follows the label on the sample picture; keep it short'})}`}
          </CaptionText>
        </Box>
      )}
    </Box>
  );
}
