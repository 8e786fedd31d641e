import type {ReactElement} from 'react';
import {FormattedMessage, useIntl} from 'react-intl';

import {Icon, Row, type IconName} from '@veduta/app/components/core';
import {SpendButton} from '@veduta/app/components/jobs/SpendButton';
import {SmallText} from '@veduta/app/components/text';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {HEIGHTS, ICON_SIZES} from '@veduta/app/theme';

interface AnimateButtonProps {
  scene: SavedScene;
  label: string;
  icon: IconName;
  retriedJobId?: string;
}

/** For a local-only scene, it says why there is no button. */
export function AnimateButton({scene, label, icon, retriedJobId}: AnimateButtonProps): ReactElement {
  const intl = useIntl();
  if (scene.isLocalOnly) {
    return (
      <Row gap={12} minHeight={HEIGHTS.button} paddingX={12} paddingY={6} radius="control" background="tint">
        <Icon name="information-circle-outline" color="accent" size={ICON_SIZES.button} />
        <SmallText flex={1}>
          <FormattedMessage
            defaultMessage="Our server can’t find this scene, so it can’t be animated. It stays on this phone."
            description="Replaces the Animate button of a scene that only the phone has"
          />
        </SmallText>
      </Row>
    );
  }
  const offlineLabel = intl.formatMessage({defaultMessage: 'Connect to animate', description: 'The disabled Animate button while offline'});
  return <SpendButton order={{request: {kind: 'video', parentSceneId: scene.id}, summary: scene, retriedJobId}} label={label} offlineLabel={offlineLabel} icon={icon} />;
}
