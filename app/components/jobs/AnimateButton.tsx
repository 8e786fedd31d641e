import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import type {ButtonControlProps} from '@veduta/app/components/content/Button';
import type {IconName} from '@veduta/app/components/core';
import {SpendButton} from '@veduta/app/components/jobs/SpendButton';
import {LocalOnlyNote} from '@veduta/app/components/scenes/LocalOnlyNote';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface AnimateButtonProps extends ButtonControlProps {
  scene: SavedScene;
  label: string;
  icon: IconName;
  retriedJobId?: string;
}

/** For a local-only scene, it says why there is no button. */
export function AnimateButton({scene, retriedJobId, ...buttonProps}: AnimateButtonProps): ReactElement {
  const intl = useIntl();
  if (scene.isLocalOnly) {
    return <LocalOnlyNote />;
  }
  const offlineLabel = intl.formatMessage({defaultMessage: 'Connect to animate', description: 'The disabled Animate button while offline'});
  return <SpendButton order={{request: {kind: 'video', parentSceneId: scene.id}, summary: scene, retriedJobId}} offlineLabel={offlineLabel} {...buttonProps} />;
}
