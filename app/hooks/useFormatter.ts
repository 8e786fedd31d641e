import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {createFormatter, type Formatter} from '@veduta/app/lang/formatter';

export function useFormatter(): Formatter {
  const intl = useIntl();
  const {clock} = useRuntime();
  const [unit] = usePreference('unit');
  const [uses24HourClock] = usePreference('uses24HourClock');
  return useMemo(() => createFormatter(intl, {unit, uses24HourClock}, clock), [intl, unit, uses24HourClock, clock]);
}
