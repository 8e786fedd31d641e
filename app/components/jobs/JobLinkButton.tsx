import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import type {ButtonControlProps} from '@veduta/app/components/content/Button';
import {formatJobTitle} from '@veduta/app/scenes/messages';
import type {SceneJob} from '@veduta/app/scenes/schemas';

interface JobLinkButtonProps extends ButtonControlProps {
  job: SceneJob;
}

/** Opens the progress of `job`. It replaces a `SpendButton` that would order the same again. */
export function JobLinkButton({Control = Button, job}: JobLinkButtonProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const openProgress = useCallback(() => navigation.navigate('Progress', {sceneId: job.id}), [navigation, job.id]);
  return <Control label={formatJobTitle(intl, job)} icon="hourglass-outline" variant="outline" isBusy={job.status === 'sending'} onPress={openProgress} />;
}
