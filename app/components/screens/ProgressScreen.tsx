import {CommonActions, useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';

import {Screen} from '@veduta/app/components/content';
import {CancelJobAction} from '@veduta/app/components/jobs/CancelJobAction';
import {FailureView} from '@veduta/app/components/jobs/FailureView';
import {ProgressView} from '@veduta/app/components/jobs/ProgressView';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import {useSavedScene, useSceneJobs} from '@veduta/app/hooks/useScenes';
import type {RootScreenProps} from '@veduta/app/routes';
import {isJobOpen, type SavedScene} from '@veduta/app/scenes/schemas';

/** Once the file's download has ended, replaces the screens that made `scene` with the scene itself. */
function SceneRedirect({scene}: {scene: SavedScene}): null {
  const navigation = useNavigation();
  const {isFetching} = useSceneFile(scene, 'original');
  useFocusEffect(
    useCallback(() => {
      if (!isFetching) {
        navigation.dispatch(state => {
          const earlierRoutes = state.routes.filter(route => route.name !== 'Progress' && route.name !== 'Recap');
          return CommonActions.reset({...state, index: earlierRoutes.length, routes: [...earlierRoutes, {key: scene.id, name: 'Scene', params: {sceneId: scene.id}}]});
        });
      }
    }, [navigation, isFetching, scene.id]),
  );
  return null;
}

function CancelledView(): ReactElement {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return <Screen ink="white" background="navy" />;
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
    <ProgressView subject={job} activeStep={job.status === 'running' ? 'drawing' : 'queued'}>
      <CancelJobAction job={job} />
    </ProgressView>
  );
}
