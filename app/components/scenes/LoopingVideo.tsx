import {useIsFocused} from '@react-navigation/native';
import {useVideoPlayer, type VideoPlayer, VideoView} from 'expo-video';
import {type ReactElement, useEffect} from 'react';
import {AppState} from 'react-native';

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.keepScreenOnWhilePlaying = false;
}

/** A muted video that fills its parent. It pauses while its screen lacks focus. */
export function LoopingVideo({uri, isPaused = false}: {uri: string; isPaused?: boolean}): ReactElement {
  const player = useVideoPlayer(uri, configurePlayer);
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

  // Android's default SurfaceView ignores its parents' clipping.
  return (
    <VideoView player={player} nativeControls={false} surfaceType="textureView" allowsVideoFrameAnalysis={false} style={{width: '100%', height: '100%', position: 'absolute'}} />
  );
}
