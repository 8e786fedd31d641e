import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Box, Icon, Row} from '@veduta/app/components/core';
import {BodyText, SmallText} from '@veduta/app/components/text';
import {GUTTER} from '@veduta/app/theme';

/** Shown while the store retries a failed renewal. */
export function GraceNote(): ReactElement {
  const intl = useIntl();
  return (
    <Row gap={12} background="warningBackground" paddingX={GUTTER} paddingY={10}>
      <Icon name="warning-outline" color="warning" />
      <Box flex={1}>
        <BodyText color="warning" weight="bold">
          {intl.formatMessage({defaultMessage: 'Payment due', description: 'Status of the subscription after a failed renewal'})}
        </BodyText>
        <SmallText color="warning">
          {intl.formatMessage({defaultMessage: 'The store couldn’t take your payment. Update it there to keep these credits.', description: 'Explanation after a failed renewal'})}
        </SmallText>
      </Box>
    </Row>
  );
}
