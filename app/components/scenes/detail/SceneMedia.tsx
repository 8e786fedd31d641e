import {type ReactElement, useCallback} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Pager, PageSwipeArea} from '@veduta/app/components/content/Pager';
import {Box} from '@veduta/app/components/core';
import {getSceneTop} from '@veduta/app/components/scenes/detail/sceneTop';
import {DownloadStatusChip} from '@veduta/app/components/scenes/DownloadStatusChip';
import {SceneArt} from '@veduta/app/components/scenes/SceneArt';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {Scrim} from '@veduta/app/components/scenes/Scrim';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER, HEIGHTS, OVERLAY_STYLES, type OverlayColor, RADII} from '@veduta/app/theme';
import {SCENE_ASPECT_RATIO, type Size} from '@veduta/domain/framing';

/** The sky is cut off at the top until the details fit on the screen, or until only this much of the scene is left. */
const MIN_VISIBLE_FRACTION = 0.74;

/** The color of the status bar and of the header's controls over `scene`. */
export function getHeaderOverlay(scene: SavedScene): OverlayColor {
  return scene.kind === 'recap' ? 'white' : scene.inks.weather.color;
}

interface ScenePageProps {
  scene: SavedScene;
  size: Size;
  isActive: boolean;
}

/** A recap is shown whole, because it has captions. */
function RecapPage({scene, size, isActive}: ScenePageProps): ReactElement {
  const headerHeight = useSafeAreaInsets().top + HEIGHTS.header;
  const recapHeight = Math.max(0, size.height - headerHeight - GUTTER - RADII.sheet);
  return (
    <Box height={size.height} paddingTop={headerHeight} align="center" background="onLightArt">
      <Box width={recapHeight * SCENE_ASPECT_RATIO} radius="card" overflow="hidden">
        <SceneArt scene={scene} isActive={isActive} />
      </Box>
    </Box>
  );
}

function PicturePage({scene, size, isActive}: ScenePageProps): ReactElement {
  const statusBarHeight = useSafeAreaInsets().top;
  const overlay = scene.inks.weather;
  return (
    <Box height={size.height} background={OVERLAY_STYLES[overlay.color].placeholder}>
      {/* Lies behind the rounded corners of a sheet that covers none of the scene. */}
      <SceneImage scene={scene} fileName="preview" verticalPosition={1} />
      <Box width="100%" style={{position: 'absolute', top: getSceneTop(size, scene.crops, statusBarHeight)}}>
        <SceneArt scene={scene} isActive={isActive} />
      </Box>
      <Box height={3 * statusBarHeight} style={{pointerEvents: 'none'}}>
        <Scrim overlay={overlay} holdEnd={1 / 3} fadeEnd={1} />
      </Box>
    </Box>
  );
}

interface SceneMediaProps {
  scenes: SavedScene[];
  selectedIndex: number;
  onSelectScene: (sceneId: string) => void;
}

/** The picture or video at the top of Scene detail. A swipe selects its neighbor. */
export function SceneMedia({scenes, selectedIndex, onSelectScene}: SceneMediaProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const sceneHeight = size.width / SCENE_ASPECT_RATIO;
  const renderPage = useCallback(
    (scene: SavedScene, isActive: boolean) => {
      const ScenePage = scene.kind === 'recap' ? RecapPage : PicturePage;
      return (
        <PageSwipeArea>
          <ScenePage scene={scene} size={size} isActive={isActive} />
        </PageSwipeArea>
      );
    },
    [size],
  );
  return (
    <Box minHeight={sceneHeight * MIN_VISIBLE_FRACTION} background="onLightArt" onLayout={handleLayout} style={{flexGrow: 1, maxHeight: sceneHeight || undefined}}>
      <Pager items={scenes} selectedIndex={selectedIndex} width={size.width} onSelectItem={onSelectScene} renderPage={renderPage} />
      <DownloadStatusChip scene={scenes[selectedIndex]} />
    </Box>
  );
}
