import {type ReactElement, useCallback, useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Box, Icon, Touchable} from '@veduta/app/components/core';
import {LoopingVideo} from '@veduta/app/components/scenes/LoopingVideo';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import {useSceneLabel} from '@veduta/app/hooks/useSceneLabel';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

const MESSAGES = defineMessages({
  play: {defaultMessage: 'Play', description: 'Screen reader label of a paused video'},
  pause: {defaultMessage: 'Pause', description: 'Screen reader label of a playing video'},
});

function PausableVideo({uri, label}: {uri: string; label: string}): ReactElement {
  const intl = useIntl();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const togglePlayback = useCallback(() => setIsPaused(wasPaused => !wasPaused), []);

  return (
    <>
      <LoopingVideo uri={uri} isPaused={isPaused} />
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
      {uri !== null && <PausableVideo uri={uri} label={label} />}
    </Box>
  );
}
