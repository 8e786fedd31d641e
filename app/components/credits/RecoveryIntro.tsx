import type {ReactElement} from 'react';

import {Box, Icon, type IconName, Row} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';

const BADGE_SIZE = 48;

interface RecoveryIntroProps {
  icon: IconName;
  message: string;
}

/** The explanation at the top of both recovery code screens. */
export function RecoveryIntro({icon, message}: RecoveryIntroProps): ReactElement {
  return (
    <Row gap={12}>
      <Box width={BADGE_SIZE} height={BADGE_SIZE} radius="control" background="tint" align="center" justify="center">
        <Icon name={icon} color="accent" />
      </Box>
      <BodyText flex={1}>{message}</BodyText>
    </Row>
  );
}
