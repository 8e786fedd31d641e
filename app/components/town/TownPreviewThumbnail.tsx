import type {ReactElement} from 'react';

import {PreviewImage, THUMBNAIL_POSITION} from '@veduta/app/components/town/PreviewImage';
import {usePreviewUri} from '@veduta/app/hooks/usePreview';
import type {TownPreviewRequest} from '@veduta/app/previews/previewFiles';

/** Ends a tile of any width above an Illustration's lettering, which `THUMBNAIL_POSITION` would cut. */
const ABOVE_NAME_POSITION = {left: '50%', top: '56%'};

interface TownPreviewThumbnailProps {
  /** Null while the town is unknown. */
  subject: Omit<TownPreviewRequest, 'language'> | null;
  /** A bundled picture that shows until the preview has loaded. */
  sample?: number;
}

/** Fills its parent, which is about square, with a free preview of a town. */
export function TownPreviewThumbnail({subject, sample}: TownPreviewThumbnailProps): ReactElement {
  const uri = usePreviewUri(subject, {isThumbnail: true});
  return <PreviewImage source={uri ?? sample} contentPosition={subject?.style === 'illustration' ? ABOVE_NAME_POSITION : THUMBNAIL_POSITION} recyclingKey={subject?.placeId} />;
}
