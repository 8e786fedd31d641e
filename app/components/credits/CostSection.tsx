import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Section} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {CaptionText, SmallText} from '@veduta/app/components/text';
import {COSTS, JOB_TYPES} from '@veduta/domain/credits';

const JOB_NAMES = defineMessages({
  standard: {defaultMessage: 'Standard', description: 'Item in the list of costs: a scene in Standard quality'},
  pro: {defaultMessage: 'Pro', description: 'Item in the list of costs: a scene in Pro quality'},
  video: {defaultMessage: 'Animate', description: 'Item in the list of costs: turning a scene into a video'},
  recap: {defaultMessage: 'Recap', description: 'Item in the list of costs: a video of several scenes'},
});

export function CostSection(): ReactElement {
  const intl = useIntl();
  return (
    <Section paddingY={16}>
      <Row wrap gap={6}>
        {JOB_TYPES.map(type => (
          <Box key={type} background="tint" radius="tag" paddingX={6} paddingY={3} style={{flexGrow: 1}}>
            <SmallText align="center">
              {intl.formatMessage(JOB_NAMES[type])} <SmallText weight="black">{intl.formatNumber(COSTS[type])}</SmallText>
            </SmallText>
          </Box>
        ))}
      </Row>
      <CaptionText color="textSecondary" align="center">
        {intl.formatMessage({defaultMessage: 'Weather, alerts and widgets are always free.', description: 'Note under the list of costs'})}
      </CaptionText>
    </Section>
  );
}
