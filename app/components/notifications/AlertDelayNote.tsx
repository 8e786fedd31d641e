import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Box} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';

/** It accompanies every switch that turns weather alerts on. */
export function AlertDelayNote(): ReactElement {
  const intl = useIntl();
  return (
    <Box paddingBottom={12}>
      <CaptionText color="textSecondary">
        {intl.formatMessage({
          defaultMessage: 'Alerts arrive when your phone lets Veduta refresh, which can be hours late. Don’t rely on them for your safety.',
          description: 'Under the switch for weather alert notifications',
        })}
      </CaptionText>
    </Box>
  );
}
