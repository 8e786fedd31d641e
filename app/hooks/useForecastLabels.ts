import {useIntl} from 'react-intl';

import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {createForecastLabels, type ForecastLabels} from '@veduta/app/weather/forecastLabels';

export function useForecastLabels(): ForecastLabels {
  return createForecastLabels(useIntl(), useFormatter());
}
