import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useServices} from '@veduta/app/hooks/useServices';
import {createFormatter, type FormatPreferences, type Formatter} from '@veduta/app/lang/formatter';

export function useFormatPreferences(): FormatPreferences {
  return useStore(
    useRuntime().preferences,
    useShallow(({unit, windUnit, precipitationUnit, uses24HourClock}) => ({unit, windUnit, precipitationUnit, uses24HourClock})),
  );
}

export function useFormatter(): Formatter {
  const intl = useIntl();
  const {clock} = useServices();
  const preferences = useFormatPreferences();
  return useMemo(() => createFormatter(intl, preferences, clock), [intl, preferences, clock]);
}
