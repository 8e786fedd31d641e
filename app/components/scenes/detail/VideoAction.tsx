import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {AnimateButton} from '@veduta/app/components/jobs/AnimateButton';
import {JobLinkButton} from '@veduta/app/components/jobs/JobLinkButton';
import {SceneAction} from '@veduta/app/components/scenes/detail/SceneAction';
import {SceneLinkButton} from '@veduta/app/components/scenes/SceneLinkButton';
import {useSavedScene, useSavedScenes, useSceneJobs} from '@veduta/app/hooks/useScenes';
import {isJobOpen, type SavedScene} from '@veduta/app/scenes/schemas';

interface VideoActionProps {
  scene: SavedScene;
}

/** Links a video and its scene to each other. A scene offers Animate only while it has no video, since a second one would be identical. */
export function VideoAction({scene}: VideoActionProps): ReactElement | null {
  const intl = useIntl();
  const parentScene = useSavedScene(scene.parentSceneId);
  const video = useSavedScenes().find(({parentSceneId}) => parentSceneId === scene.id);
  const videoJob = useSceneJobs().find(job => job.parentSceneId === scene.id && isJobOpen(job));

  if (scene.kind !== 'image') {
    const label = intl.formatMessage({defaultMessage: 'View the still scene', description: 'Button on a video that opens the picture it was made from'});
    return parentScene && <SceneLinkButton Control={SceneAction} label={label} icon="image-outline" sceneId={parentScene.id} />;
  }
  if (video) {
    const label = intl.formatMessage({defaultMessage: 'Watch the video', description: 'Button on a picture that opens the video made from it'});
    return <SceneLinkButton Control={SceneAction} label={label} icon="play-outline" sceneId={video.id} />;
  }
  if (videoJob) {
    return <JobLinkButton Control={SceneAction} job={videoJob} />;
  }
  if (scene.isLocalOnly) {
    return null;
  }
  return (
    <AnimateButton
      Control={SceneAction}
      scene={scene}
      icon="play-outline"
      label={intl.formatMessage({defaultMessage: 'Animate', description: 'Button that spends credits to turn a scene into a video'})}
    />
  );
}
