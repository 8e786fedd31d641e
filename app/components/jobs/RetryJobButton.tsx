import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import {GenerateButton} from '@veduta/app/components/create/GenerateButton';
import {AnimateButton} from '@veduta/app/components/jobs/AnimateButton';
import {useCities} from '@veduta/app/hooks/useCities';
import {useSavedScene} from '@veduta/app/hooks/useScenes';
import type {RootNavigation} from '@veduta/app/routes';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import type {SceneJob} from '@veduta/app/scenes/schemas';

interface RetryJobButtonProps {
  job: SceneJob;
  usesProOffer: boolean;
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
      return (
        city && (
          <GenerateButton
            city={city}
            sceneStyle={job.style}
            quality={usesProOffer ? 'pro' : job.quality}
            label={usesProOffer ? proLabel : label}
            icon="refresh-outline"
            retriedJobId={job.id}
          />
        )
      );
    case 'video':
      return parentScene && <AnimateButton scene={parentScene} label={label} icon="refresh-outline" retriedJobId={job.id} />;
    case 'recap':
      return <Button label={label} icon="refresh-outline" onPress={returnToRecap} />;
  }
}
