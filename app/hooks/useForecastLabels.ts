import {useIntl} from 'react-intl';

import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {createForecastLabels, type ForecastLabels} from '@veduta/app/weather/forecastLabels';
import {createSummaryFormat, type SummaryFormat} from '@veduta/app/weather/summaryFormat';

export function useForecastLabels(): ForecastLabels {
  return createForecastLabels(useIntl(), useFormatter());
}

export function useSummaryFormat(): SummaryFormat {
  return createSummaryFormat(useIntl(), useFormatter());
}
