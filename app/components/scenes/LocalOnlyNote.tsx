import type {ReactElement} from 'react';
import {FormattedMessage} from 'react-intl';

import {Icon, Row} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {HEIGHTS, ICON_SIZES} from '@veduta/app/theme';

/** Says why a scene has no Animate button. */
export function LocalOnlyNote(): ReactElement {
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
