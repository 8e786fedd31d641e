import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import type {IconName} from '@veduta/app/components/core';
import {AnimateButton} from '@veduta/app/components/jobs/AnimateButton';
import {useSavedScene, useSavedScenes, useSceneJobs} from '@veduta/app/hooks/useScenes';
import {formatJobTitle} from '@veduta/app/scenes/messages';
import {isJobOpen, type SavedScene} from '@veduta/app/scenes/schemas';

interface LinkButtonProps {
  label: string;
  icon: IconName;
  screen: 'Scene' | 'Progress';
  sceneId: string;
}

function LinkButton({label, icon, screen, sceneId}: LinkButtonProps): ReactElement {
  const navigation = useNavigation();
  const openScene = useCallback(() => navigation.navigate(screen, {sceneId}), [navigation, screen, sceneId]);
  return <Button label={label} icon={icon} variant="outline" onPress={openScene} />;
}

interface VideoLinkButtonProps {
  scene: SavedScene;
}

/** Links a video and its scene to each other. A scene offers Animate only while it has no video, since a second one would be identical. */
export function VideoLinkButton({scene}: VideoLinkButtonProps): ReactElement | null {
  const intl = useIntl();
  const parentScene = useSavedScene(scene.parentSceneId);
  const video = useSavedScenes().find(({parentSceneId}) => parentSceneId === scene.id);
  const videoJob = useSceneJobs().find(job => job.parentSceneId === scene.id && isJobOpen(job));

  if (scene.kind !== 'image') {
    const label = intl.formatMessage({defaultMessage: 'View the still scene', description: 'Button on a video that opens the picture it was made from'});
    return parentScene && <LinkButton label={label} icon="image-outline" screen="Scene" sceneId={parentScene.id} />;
  }
  if (video) {
    const label = intl.formatMessage({defaultMessage: 'Watch the video', description: 'Button on a picture that opens the video made from it'});
    return <LinkButton label={label} icon="play-outline" screen="Scene" sceneId={video.id} />;
  }
  if (videoJob) {
    return <LinkButton label={formatJobTitle(intl, videoJob)} icon="hourglass-outline" screen="Progress" sceneId={videoJob.id} />;
  }
  return (
    <AnimateButton
      scene={scene}
      icon="play-outline"
      label={intl.formatMessage({defaultMessage: 'Animate', description: 'Button that spends credits to turn a scene into a video'})}
    />
  );
}
