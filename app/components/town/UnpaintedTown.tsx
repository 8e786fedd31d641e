import type {ReactElement} from 'react';

import {LiveSky} from '@veduta/app/components/town/LiveSky';
import type {VerticalInsets} from '@veduta/app/components/town/pictureFrame';
import {PreviewImage} from '@veduta/app/components/town/PreviewImage';
import {usePreviewUri} from '@veduta/app/hooks/usePreview';
import {TOWN_MODEL} from '@veduta/app/previews/townModel';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

interface UnpaintedTownProps extends VerticalInsets {
  placeId: string;
  phrase: WeatherPhrase;
}

/** Fills its parent with a town's white model under the sky of `phrase`. Until the model has loaded, it shows the sky alone. */
export function UnpaintedTown({placeId, phrase, ...insets}: UnpaintedTownProps): ReactElement {
  const uri = usePreviewUri({...TOWN_MODEL, placeId, time: phrase.time});
  return (
    <LiveSky phrase={phrase} {...insets}>
      <PreviewImage source={uri} recyclingKey={placeId} />
    </LiveSky>
  );
}
