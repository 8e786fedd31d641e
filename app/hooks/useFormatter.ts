import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {usePreference} from '@veduta/app/hooks/usePreference';
import {useServices} from '@veduta/app/hooks/useServices';
import {createFormatter, type Formatter} from '@veduta/app/lang/formatter';

export function useFormatter(): Formatter {
  const intl = useIntl();
  const {clock} = useServices();
  const [unit] = usePreference('unit');
  const [uses24HourClock] = usePreference('uses24HourClock');
  return useMemo(() => createFormatter(intl, {unit, uses24HourClock}, clock), [intl, unit, uses24HourClock, clock]);
}
