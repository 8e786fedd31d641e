import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import type {IconName} from '@veduta/app/components/core';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useJobCost} from '@veduta/app/hooks/useJobCost';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';
import {hasErrorCode} from '@veduta/app/network/requestError';
import type {JobSubmission} from '@veduta/app/scenes/jobs';
import type {PricedJob} from '@veduta/domain/credits';
import type {SceneRequest} from '@veduta/domain/sceneRequest';

const MUTATION_KEY = ['submitJob'];

export type CommonRequestFields = Pick<SceneRequest, 'id' | 'expectedCost' | 'language'>;

interface SpendButtonProps {
  job: PricedJob;
  label: string;
  offlineLabel: string;
  icon: IconName;
  buildSubmission: (commonFields: CommonRequestFields) => JobSubmission;
}

/** Starts a job and opens its progress. Below the cost it opens Credits instead, and offline it is disabled. */
export function SpendButton({job, label, offlineLabel, icon, buildSubmission}: SpendButtonProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const {showError} = useToast();
  const {cost, shortfall} = useJobCost(job);
  const openCredits = useCallback(() => navigation.navigate('Credits', {cost}), [navigation, cost]);

  const {mutate, isPending} = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (submission: JobSubmission) => runtime.scenes.submitJob(submission),
    onSuccess: (_result, {request}) => navigation.navigate('Progress', {sceneId: request.id}),
    onError: error => (hasErrorCode(error, 'insufficient_credits') ? openCredits() : showError(error)),
    onSettled: () => void runtime.credits.refreshCredits(),
  });

  const submitJob = useCallback(() => {
    // A second tap can arrive before `isPending` has rendered.
    if (runtime.queryClient.isMutating({mutationKey: MUTATION_KEY}) === 0) {
      mutate(buildSubmission({id: randomUUID(), expectedCost: cost, language: runtime.preferences.getState().language}));
    }
  }, [runtime, mutate, buildSubmission, cost]);

  if (!isOnline) {
    return <Button label={offlineLabel} icon="cloud-offline-outline" isDisabled />;
  }
  if (shortfall > 0 && !isPending) {
    const detail = intl.formatMessage({defaultMessage: 'Need {shortfall} more', description: 'On a button: how many more credits the user needs'}, {shortfall});
    return <Button label={label} icon={icon} detail={detail} onPress={openCredits} />;
  }
  return <Button label={label} icon={icon} detail={formatCreditCount(intl, cost)} isBusy={isPending} onPress={submitJob} />;
}
