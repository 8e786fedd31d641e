import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {CREATE_MESSAGES, formatSubjectTitle} from '@veduta/app/components/create/messages';
import {NoLandmarksNote} from '@veduta/app/components/create/NoLandmarksNote';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import type {ImagePlan} from '@veduta/app/creation/imagePlan';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useNearbyCity} from '@veduta/app/hooks/useNearbyCity';
import {GUTTER, ICON_SIZES, TEXT_STYLES} from '@veduta/app/theme';
import type {SceneWeather} from '@veduta/domain/scene';
import type {SceneChoices} from '@veduta/domain/sceneRotation';
import {hasDaylight} from '@veduta/domain/weather/derivePhrase';

interface SubjectSectionProps {
  city: City;
  /** Null without an observation under an hour old. */
  weather: SceneWeather | null;
  choices: SceneChoices | undefined;
  plan: ImagePlan | null;
  /** The neighborhood that the user picked. */
  neighborhood: string | undefined;
}

function TitleRow({title, weather}: Pick<SubjectSectionProps, 'weather'> & {title: string}): ReactElement {
  const {formatTemperature} = useFormatter();
  return (
    <Row gap={4} paddingBottom={4}>
      <HeadingText flex={1}>{title}</HeadingText>
      {weather && <ConditionIcon conditionCode={weather.conditionCode} isDaylight={hasDaylight(weather.phrase)} />}
      {weather && <HeadingText>{formatTemperature(weather.temp)}</HeadingText>}
    </Row>
  );
}

/** Names the place, weather and landmarks that the scene will show. With landmarks, it opens their sheet. */
export function SubjectSection({city, weather, choices, plan, neighborhood}: SubjectSectionProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {formatTemperature} = useFormatter();
  const nearbyCity = useNearbyCity(city);
  const openLandmarks = useCallback(() => navigation.navigate('Landmarks'), [navigation]);

  const userNeighborhood = city.isCurrentLocation && !city.fixLimitation ? choices?.neighborhood : null;
  const placeName = neighborhood ?? userNeighborhood ?? (nearbyCity?.isChosen ? nearbyCity.name : city.place.name);
  const title = weather ? formatSubjectTitle(intl, weather.phrase, placeName) : placeName;

  if (!choices || !plan || choices.landmarks.length === 0) {
    return (
      <Box paddingX={GUTTER} paddingTop={12}>
        <TitleRow title={title} weather={weather} />
        {choices ? <NoLandmarksNote city={city} /> : <Box height={TEXT_STYLES.small.lineHeight} />}
      </Box>
    );
  }

  const names = plan.landmarkIds.map(id => choices.landmarks.find(landmark => landmark.id === id)?.name).join(', ');
  const count = intl.formatMessage(
    {defaultMessage: '{count} of {total}', description: 'How many of a city’s landmarks the scene will show'},
    {count: plan.landmarkIds.length, total: choices.landmarks.length},
  );
  const label = [title, weather && formatTemperature(weather.temp), `${intl.formatMessage(CREATE_MESSAGES.landmarks)}: ${names}`, count].filter(Boolean).join(', ');

  return (
    <Touchable label={label} onPress={openLandmarks}>
      <Box paddingX={GUTTER} paddingTop={12}>
        <TitleRow title={title} weather={weather} />
        <Row gap={4}>
          <SmallText flex={1} color="textSecondary">
            {names}
          </SmallText>
          <SmallText color="accent" weight="bold">
            {count}
          </SmallText>
          <Icon name="chevron-forward" color="accent" size={ICON_SIZES.chip} />
        </Row>
      </Box>
    </Touchable>
  );
}
