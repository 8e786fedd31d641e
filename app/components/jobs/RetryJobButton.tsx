import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {Button} from '@veduta/app/components/content';
import {GenerateBlockedNote, GenerateButton} from '@veduta/app/components/create/GenerateButton';
import {AnimateButton} from '@veduta/app/components/jobs/AnimateButton';
import {useCities} from '@veduta/app/hooks/useCities';
import {useDraft} from '@veduta/app/hooks/useDraft';
import {useImageOrder} from '@veduta/app/hooks/useImageOrder';
import {useSavedScene} from '@veduta/app/hooks/useScenes';
import type {RootNavigation} from '@veduta/app/routes';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import type {SceneJob} from '@veduta/app/scenes/schemas';
import type {Quality} from '@veduta/domain/sceneOptions';

interface RetryJobButtonProps {
  job: SceneJob;
  usesProOffer: boolean;
}

function RetryImageButton({city, job, quality, label}: {city: City; job: SceneJob; quality: Quality; label: string}): ReactElement {
  const {neighborhood} = useDraft(city).options;
  const orderState = useImageOrder(city, {style: job.style, view: job.view, landmarkIds: job.landmarkIds, quality, neighborhood});
  return (
    <>
      <GenerateBlockedNote orderState={orderState} />
      <GenerateButton orderState={orderState} label={label} icon="refresh-outline" retriedJobId={job.id} />
    </>
  );
}

/** Renders nothing when the job's city or parent scene has been deleted. */
export function RetryJobButton({job, usesProOffer}: RetryJobButtonProps): ReactElement | null {
  const intl = useIntl();
  const navigation = useNavigation<RootNavigation>();
  const city = useCities().find(({place}) => place.id === job.place.id) ?? null;
  const parentScene = useSavedScene(job.parentSceneId);
  const returnToRecap = useCallback(() => navigation.popTo('Recap', job.recapForm ?? {}), [navigation, job.recapForm]);
  const label = intl.formatMessage(SCENE_MESSAGES.tryAgain);
  const proLabel = intl.formatMessage({defaultMessage: 'Try again in Pro', description: 'Button that makes a failed scene again, in Pro quality'});

  switch (job.kind) {
    case 'image':
      return city && <RetryImageButton city={city} job={job} quality={usesProOffer ? 'pro' : job.quality} label={usesProOffer ? proLabel : label} />;
    case 'video':
      return parentScene && <AnimateButton scene={parentScene} label={label} icon="refresh-outline" retriedJobId={job.id} />;
    case 'recap':
      return <Button label={label} icon="refresh-outline" onPress={returnToRecap} />;
  }
}
