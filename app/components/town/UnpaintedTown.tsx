import type {ReactElement} from 'react';

import {LiveSky, type LiveSkyProps} from '@veduta/app/components/town/LiveSky';
import {PreviewImage} from '@veduta/app/components/town/PreviewImage';
import {usePreviewUri} from '@veduta/app/hooks/usePreview';
import {TOWN_MODEL} from '@veduta/app/previews/townModel';

interface UnpaintedTownProps extends Omit<LiveSkyProps, 'children'> {
  placeId: string;
}

/** Fills its parent with a town's white model under the sky of `phrase`. Until the model has loaded, it shows the sky alone. */
export function UnpaintedTown({placeId, phrase, ...skyProps}: UnpaintedTownProps): ReactElement {
  const uri = usePreviewUri({...TOWN_MODEL, placeId, time: phrase.time});
  return (
    <LiveSky phrase={phrase} {...skyProps}>
      <PreviewImage source={uri} recyclingKey={placeId} />
    </LiveSky>
  );
}
