import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Chip} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {SceneBackdrop} from '@veduta/app/components/scenes/SceneBackdrop';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {ScenePlayer} from '@veduta/app/components/scenes/ScenePlayer';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER, HEIGHTS, INK_STYLES, RADII} from '@veduta/app/theme';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

/** The sky is cut off at the top until the details fit on the screen, or until only this much of the scene is left. */
const MIN_VISIBLE_FRACTION = 0.78;
/** Keeps the town's name, which some styles put at the bottom edge, above the details. */
const BOTTOM_OFFSET = 14;

interface SceneMediaProps {
  scene: SavedScene;
}

function DownloadRetryChip({scene}: SceneMediaProps): ReactElement | null {
  const intl = useIntl();
  const {isError, isPaused, refetch} = useSceneFile(scene, 'original');
  const retryDownload = useCallback(() => void refetch(), [refetch]);
  if (!isError && !isPaused) {
    return null;
  }
  const label = intl.formatMessage({
    defaultMessage: 'Preview only. Connect to download.',
    description: 'Shown on a scene whose full-size file is not on the phone; tapping retries',
  });
  return (
    <Box style={{position: 'absolute', right: GUTTER, bottom: RADII.sheet + 12}}>
      <Chip size="small" ink="white" icon="cloud-download-outline" label={label} onPress={retryDownload} />
    </Box>
  );
}

/** The picture or video at the top of Scene detail. The details overlap its bottom edge. A recap is shown whole, because it has captions. */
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
      background="navyInk"
      onLayout={handleLayout}
      style={{flexGrow: 1, maxHeight: sceneHeight || undefined}}>
      {scene.kind === 'recap' ? (
        <Box width={recapHeight * SCENE_ASPECT_RATIO} radius="card" overflow="hidden" style={{position: 'absolute', top: recapTop}}>
          <ScenePlayer scene={scene} />
        </Box>
      ) : (
        <Box width="100%" paddingBottom={BOTTOM_OFFSET} background={INK_STYLES[scene.inks.weather.color].placeholder} style={{position: 'absolute', bottom: 0}}>
          {/* Fills the offset behind the rounded corners of the details. */}
          <SceneImage scene={scene} fileName="preview" />
          <SceneBackdrop scene={scene} />
        </Box>
      )}
      <DownloadRetryChip scene={scene} />
    </Box>
  );
}
