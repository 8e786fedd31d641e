import {type ReactElement, useCallback, useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {fitContainer, ResumableZoom} from 'react-native-zoom-toolkit';

import {CircleButton, Screen, ScreenHeader} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {DownloadStatusChip} from '@veduta/app/components/scenes/DownloadStatusChip';
import {MissingSceneView} from '@veduta/app/components/scenes/MissingSceneView';
import {SceneArt} from '@veduta/app/components/scenes/SceneArt';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useSavedScene} from '@veduta/app/hooks/useScenes';
import type {RootScreenProps} from '@veduta/app/routes';
import {SCENE_ASPECT_RATIO, type Size} from '@veduta/domain/framing';

const MAX_ZOOM_SCALES = {standard: 3, pro: 4.5};

const MESSAGES = defineMessages({
  fit: {defaultMessage: 'Show the whole scene', description: 'Button in the full-screen view that shrinks a scene until none of it is cut off'},
  fill: {defaultMessage: 'Fill the screen', description: 'Button in the full-screen view that enlarges a scene until it has no black bars'},
});

function getCoveringSize(screenSize: Size): Size {
  const width = Math.max(screenSize.width, screenSize.height * SCENE_ASPECT_RATIO);
  return {width, height: width / SCENE_ASPECT_RATIO};
}

/** The scene from edge to edge. A picture pans, and zooms with a pinch or a double tap. */
export function SceneViewerScreen({route}: RootScreenProps<'SceneViewer'>): ReactElement {
  const intl = useIntl();
  const scene = useSavedScene(route.params.sceneId);
  const [screenSize, handleLayout] = useLayoutSize();
  // Filling a tall screen would cut a recap's captions.
  const [fillsScreen, setFillsScreen] = useState(scene?.kind !== 'recap');
  const toggleFill = useCallback(() => setFillsScreen(previousValue => !previousValue), []);
  if (!scene) {
    return <MissingSceneView />;
  }
  const sceneSize = fillsScreen ? getCoveringSize(screenSize) : fitContainer(SCENE_ASPECT_RATIO, screenSize);
  const art = (
    <Box {...sceneSize}>
      <SceneArt scene={scene} isZoomable />
    </Box>
  );
  return (
    <Screen overlay="white" background="viewerBackground" overflow="hidden" onLayout={handleLayout}>
      <Box width="100%" style={{position: 'absolute', zIndex: 1}}>
        <ScreenHeader exit="close" overlay="white">
          <Box style={{marginRight: -4}}>
            <CircleButton
              label={intl.formatMessage(fillsScreen ? MESSAGES.fit : MESSAGES.fill)}
              icon={fillsScreen ? 'contract-outline' : 'expand-outline'}
              overlay="white"
              onPress={toggleFill}
            />
          </Box>
        </ScreenHeader>
      </Box>
      {scene.kind === 'image' ? (
        <ResumableZoom key={String(fillsScreen)} maxScale={MAX_ZOOM_SCALES[scene.quality]} extendGestures>
          {art}
        </ResumableZoom>
      ) : (
        <Box flex={1} align="center" justify="center">
          {art}
        </Box>
      )}
      <DownloadStatusChip scene={scene} />
    </Screen>
  );
}
