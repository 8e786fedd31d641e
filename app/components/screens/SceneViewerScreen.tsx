import type {ReactElement} from 'react';
import {fitContainer, ResumableZoom} from 'react-native-zoom-toolkit';

import {Screen, ScreenHeader} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {DownloadStatusChip} from '@veduta/app/components/scenes/DownloadStatusChip';
import {MissingSceneView} from '@veduta/app/components/scenes/MissingSceneView';
import {ScenePicture} from '@veduta/app/components/scenes/ScenePicture';
import {ScenePlayer} from '@veduta/app/components/scenes/ScenePlayer';
import {ThumbnailFallback} from '@veduta/app/components/scenes/ThumbnailFallback';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useSavedScene} from '@veduta/app/hooks/useScenes';
import type {RootScreenProps} from '@veduta/app/routes';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

const MAX_ZOOM_SCALES = {standard: 3, pro: 4.5};

/** The whole scene on black. A picture zooms with a pinch or a double tap. */
export function SceneViewerScreen({route}: RootScreenProps<'SceneViewer'>): ReactElement {
  const scene = useSavedScene(route.params.sceneId);
  const [screenSize, handleLayout] = useLayoutSize();
  if (!scene) {
    return <MissingSceneView />;
  }
  const sceneSize = fitContainer(SCENE_ASPECT_RATIO, screenSize);
  return (
    <Screen overlay="white" background="viewerBackground" overflow="hidden" onLayout={handleLayout}>
      <Box width="100%" style={{position: 'absolute', zIndex: 1}}>
        <ScreenHeader exit="close" overlay="white" />
      </Box>
      {scene.kind === 'image' ? (
        <ResumableZoom maxScale={MAX_ZOOM_SCALES[scene.quality]} extendGestures>
          <Box {...sceneSize}>
            <ThumbnailFallback scene={scene} />
            <ScenePicture scene={scene} isZoomable />
          </Box>
        </ResumableZoom>
      ) : (
        <Box flex={1} align="center" justify="center">
          <Box {...sceneSize}>
            <ThumbnailFallback scene={scene} />
            <ScenePlayer scene={scene} />
          </Box>
        </Box>
      )}
      <DownloadStatusChip scene={scene} />
    </Screen>
  );
}
