import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import type {IconName} from '@veduta/app/components/core';
import {SpendButton, type CommonRequestFields} from '@veduta/app/components/jobs/SpendButton';
import type {JobSubmission} from '@veduta/app/scenes/jobs';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface AnimateButtonProps {
  scene: SavedScene;
  label: string;
  icon: IconName;
}

export function AnimateButton({scene, label, icon}: AnimateButtonProps): ReactElement {
  const intl = useIntl();
  const buildSubmission = useCallback(
    (commonFields: CommonRequestFields): JobSubmission => ({request: {...commonFields, kind: 'video', parentSceneId: scene.id}, subject: scene}),
    [scene],
  );
  const offlineLabel = intl.formatMessage({defaultMessage: 'Connect to animate', description: 'The disabled Animate button while offline'});
  return <SpendButton job={{kind: 'video'}} label={label} offlineLabel={offlineLabel} icon={icon} buildSubmission={buildSubmission} />;
}
