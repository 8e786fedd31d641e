import type {ReactElement} from 'react';

import type {City} from '@veduta/app/cities/city';
import {Section} from '@veduta/app/components/content';
import {Box, Icon, Row} from '@veduta/app/components/core';
import {LandmarkTags} from '@veduta/app/components/create/LandmarkTags';
import {HeadingText, LargeTitleText, SmallText} from '@veduta/app/components/text';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePlaceDetails} from '@veduta/app/hooks/usePlaceDetails';
import {useWeather} from '@veduta/app/hooks/useWeather';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {ICON_SIZES} from '@veduta/app/theme';

const ICON_COLUMN_WIDTH = 32;

interface SubjectSectionProps {
  city: City;
}

/** The place and the live weather that the scene will be made of. */
export function SubjectSection({city}: SubjectSectionProps): ReactElement {
  const {forecast} = useWeather(city);
  const {data: details, isFetching: isFetchingDetails} = usePlaceDetails(city);
  const {formatTemperature, formatTime} = useFormatter();
  const {formatPhrase} = useWeatherFormat();
  return (
    <Section>
      <Row gap={12} minHeight={45}>
        <Box width={ICON_COLUMN_WIDTH}>{forecast && <ConditionIcon conditionCode={forecast.conditionCode} isDaylight={forecast.isDaylight} size={ICON_COLUMN_WIDTH} />}</Box>
        <Box flex={1}>
          <HeadingText>
            {city.place.name}
            {details?.neighborhood && <HeadingText weight="regular" color="textSecondary">{` · ${details.neighborhood}`}</HeadingText>}
          </HeadingText>
          {forecast && <SmallText color="textSecondary">{`${formatPhrase(forecast.phrase)} · ${formatTime(forecast.localTime)}`}</SmallText>}
        </Box>
        {forecast && <LargeTitleText>{formatTemperature(forecast.temp)}</LargeTitleText>}
      </Row>
      {(details || isFetchingDetails) && (
        <Row gap={12} align="flex-start">
          <Box width={ICON_COLUMN_WIDTH} height={27} align="center" justify="center">
            <Icon name="location-outline" color="textSecondary" size={ICON_SIZES.button} />
          </Box>
          <LandmarkTags city={city} />
        </Row>
      )}
    </Section>
  );
}
