import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {createWeatherFormat, type WeatherFormat} from '@veduta/app/weather/weatherFormat';

export function useWeatherFormat(): WeatherFormat {
  const intl = useIntl();
  return useMemo(() => createWeatherFormat(intl), [intl]);
}
