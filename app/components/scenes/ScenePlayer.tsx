import {useIsFocused} from '@react-navigation/native';
import {useVideoPlayer, VideoView, type VideoPlayer} from 'expo-video';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {AppState, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Box, Icon, Touchable} from '@veduta/app/components/core';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import {useSceneLabel} from '@veduta/app/hooks/useSceneLabel';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

const MESSAGES = defineMessages({
  play: {defaultMessage: 'Play', description: 'Screen reader label of a paused video'},
  pause: {defaultMessage: 'Pause', description: 'Screen reader label of a playing video'},
});

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.keepScreenOnWhilePlaying = false;
}

function LoopingVideo({uri, label}: {uri: string; label: string}): ReactElement {
  const intl = useIntl();
  const player = useVideoPlayer(uri, configurePlayer);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const togglePlayback = useCallback(() => setIsPaused(wasPaused => !wasPaused), []);
  const shouldPlay = useIsFocused() && !isPaused;

  useEffect(() => {
    if (!shouldPlay) {
      player.pause();
      return;
    }
    player.play();
    // The system pauses the player while the app is in the background.
    const subscription = AppState.addEventListener('change', state => state === 'active' && player.play());
    return () => subscription.remove();
  }, [player, shouldPlay]);

  return (
    <>
      {/* Android's default SurfaceView ignores its parents' clipping. */}
      <VideoView player={player} nativeControls={false} surfaceType="textureView" allowsVideoFrameAnalysis={false} style={{width: '100%', height: '100%', position: 'absolute'}} />
      <Touchable
        label={`${intl.formatMessage(MESSAGES[isPaused ? 'play' : 'pause'])}. ${label}`}
        onPress={togglePlayback}
        style={[StyleSheet.absoluteFill, {alignItems: 'center', justifyContent: 'center'}]}>
        {isPaused && (
          <Box padding={18} radius="full" background="darkArtChip">
            <Icon name="play" color="onDarkArt" size={32} />
          </Box>
        )}
      </Touchable>
    </>
  );
}

interface ScenePlayerProps {
  scene: SavedScene;
}

/** A video or recap at full width. It loops muted, and a tap pauses it. With Reduce Motion it starts paused. */
export function ScenePlayer({scene}: ScenePlayerProps): ReactElement {
  const {uri} = useSceneFile(scene, 'original');
  const label = useSceneLabel(scene);
  return (
    <Box width="100%" style={{aspectRatio: SCENE_ASPECT_RATIO}}>
      <SceneImage scene={scene} fileName="preview" />
      {uri !== null && <LoopingVideo uri={uri} label={label} />}
    </Box>
  );
}
