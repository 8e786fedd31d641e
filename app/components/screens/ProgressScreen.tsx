import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useEffect} from 'react';

import {Screen} from '@veduta/app/components/content';
import {CancelJobAction} from '@veduta/app/components/jobs/CancelJobAction';
import {FailureView} from '@veduta/app/components/jobs/FailureView';
import type {ProgressStep} from '@veduta/app/components/jobs/ProgressSteps';
import {ProgressView} from '@veduta/app/components/jobs/ProgressView';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import {useSceneNavigation} from '@veduta/app/hooks/useSceneNavigation';
import {useSavedScene, useSceneJobs} from '@veduta/app/hooks/useScenes';
import type {RootScreenProps} from '@veduta/app/routes';
import {isJobHeld, isJobOpen, type SavedScene, type SceneJob} from '@veduta/app/scenes/schemas';
import {playHaptic} from '@veduta/app/utils/haptics';

/** A slower download goes on behind the scene's preview. */
const MAX_DOWNLOAD_WAIT_MS = 3000;

/** Opens `scene` once its download has ended or taken too long. */
function SceneRedirect({scene}: {scene: SavedScene}): null {
  const {showFinishedScene} = useSceneNavigation();
  const isDownloading = useSceneFile(scene, 'original').status === 'downloading';
  useEffect(() => playHaptic('success'), []);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => showFinishedScene(scene.id), isDownloading ? MAX_DOWNLOAD_WAIT_MS : 0);
      return () => clearTimeout(timer);
    }, [showFinishedScene, isDownloading, scene.id]),
  );
  return null;
}

function getActiveStep(job: SceneJob): ProgressStep {
  if (!isJobHeld(job)) {
    return 'sending';
  }
  return job.status === 'running' ? 'drawing' : 'queued';
}

function CancelledView(): ReactElement {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return <Screen overlay="white" background="brand" />;
}

/** Follows a job of any kind to its end. Leaving the screen does not stop the job. */
export function ProgressScreen({route}: RootScreenProps<'Progress'>): ReactElement {
  const {sceneId} = route.params;
  const scene = useSavedScene(sceneId);
  const job = useSceneJobs().find(({id}) => id === sceneId);

  if (scene) {
    return (
      <ProgressView subject={scene} activeStep="ready">
        <SceneRedirect scene={scene} />
      </ProgressView>
    );
  }
  if (!job) {
    return <CancelledView />;
  }
  if (!isJobOpen(job)) {
    return <FailureView key={job.id} job={job} />;
  }
  return (
    <ProgressView subject={job} activeStep={getActiveStep(job)} waitSeconds={job.expectedWaitSeconds}>
      <CancelJobAction job={job} />
    </ProgressView>
  );
}
