import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';

import {Box} from '@veduta/app/components/core';
import {useTheme} from '@veduta/app/theme';

/** Fills the available space. */
export function Spinner(): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={intl.formatMessage({defaultMessage: 'Loading', description: 'Screen reader label of a spinner'})}
      align="center"
      justify="center"
      padding={24}
      style={{flexGrow: 1}}>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
    </Box>
  );
}
