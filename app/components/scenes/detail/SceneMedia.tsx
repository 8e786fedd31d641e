import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box} from '@veduta/app/components/core';
import {DownloadStatusChip} from '@veduta/app/components/scenes/DownloadStatusChip';
import {SceneBackdrop} from '@veduta/app/components/scenes/SceneBackdrop';
import {ScenePlayer} from '@veduta/app/components/scenes/ScenePlayer';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER, HEIGHTS, RADII} from '@veduta/app/theme';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

/** The sky is cut off at the top until the details fit on the screen, or until only this much of the scene is left. */
const MIN_VISIBLE_FRACTION = 0.78;

interface SceneMediaProps {
  scene: SavedScene;
}

/** The picture or video at the top of Scene detail. The details start at its bottom edge. A recap is shown whole, because it has captions. */
export function SceneMedia({scene}: SceneMediaProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [{width, height}, handleLayout] = useLayoutSize();
  const sceneHeight = width / SCENE_ASPECT_RATIO;
  const recapTop = insets.top + HEIGHTS.header;
  const recapHeight = Math.max(0, height - recapTop - GUTTER - RADII.sheet);
  return (
    <Box
      minHeight={sceneHeight * MIN_VISIBLE_FRACTION}
      align="center"
      overflow="hidden"
      background="onLightArt"
      onLayout={handleLayout}
      style={{flexGrow: 1, maxHeight: sceneHeight || undefined}}>
      {scene.kind === 'recap' ? (
        <Box width={recapHeight * SCENE_ASPECT_RATIO} radius="card" overflow="hidden" style={{position: 'absolute', top: recapTop}}>
          <ScenePlayer scene={scene} />
        </Box>
      ) : (
        <Box width="100%" style={{position: 'absolute', bottom: 0}}>
          <SceneBackdrop scene={scene} />
        </Box>
      )}
      <DownloadStatusChip scene={scene} />
    </Box>
  );
}
