import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useCallback} from 'react';

import {useCountdown} from '@veduta/app/hooks/useCountdown';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import {hasErrorCode, RequestError} from '@veduta/app/network/requestError';
import type {JobSubmission} from '@veduta/app/scenes/jobs';
import {playHaptic} from '@veduta/app/utils/haptics';
import type {SceneRequest} from '@veduta/domain/sceneRequest';

const MUTATION_KEY = ['submitJob'];

type RequestFields<Request> = Request extends SceneRequest ? Omit<Request, 'id' | 'expectedCost' | 'language'> : never;

/** What to make. `useSubmitJob` adds the fields that every request has. */
export interface JobOrder {
  request: RequestFields<SceneRequest>;
  summary: JobSubmission['summary'];
  /** The failed job that this one repeats. */
  retriedJobId?: string;
}

export interface JobSubmitter {
  submitJob: (order: JobOrder, expectedCost: number) => void;
  isSubmitting: boolean;
  /** After a refusal by a full queue, the time until the server expects to have room. Otherwise 0. */
  retryWaitSeconds: number;
}

/** Starts a job. Too few credits opens Credits, and any other refusal shows a toast. */
export function useSubmitJob({opensProgress}: {opensProgress: boolean}): JobSubmitter {
  const navigation = useNavigation();
  const {credits, preferences, queryClient, scenes} = useRuntime();
  const {showError} = useToast();
  const [retryWaitSeconds, startRetryWait] = useCountdown();

  const {mutate, isPending} = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (submission: JobSubmission & Pick<JobOrder, 'retriedJobId'>) => scenes.submitJob(submission),
    onSuccess(_result, {request, retriedJobId}) {
      // The user may have left the screen during a slow request.
      if (opensProgress && navigation.isFocused()) {
        navigation.navigate('Progress', {sceneId: request.id});
      }
      if (retriedJobId) {
        scenes.dismissFailedJob(retriedJobId);
      }
    },
    onError(error, {request}) {
      if (hasErrorCode(error, 'insufficient_credits')) {
        return navigation.navigate('Credits', {cost: request.expectedCost});
      }
      if (error instanceof RequestError && error.code === 'queue_full') {
        startRetryWait(Math.ceil(error.retryAfterSeconds));
      }
      showError(error);
    },
    onSettled: () => void credits.refreshCredits(),
  });

  const submitJob = useCallback(
    (order: JobOrder, expectedCost: number) => {
      // A second tap can arrive before `isPending` has rendered.
      if (queryClient.isMutating({mutationKey: MUTATION_KEY}) === 0) {
        playHaptic('impact');
        mutate({...order, request: {...order.request, id: randomUUID(), expectedCost, language: preferences.getState().language}});
      }
    },
    [mutate, preferences, queryClient],
  );
  return {submitJob, isSubmitting: isPending, retryWaitSeconds};
}
