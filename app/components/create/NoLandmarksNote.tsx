import {type ReactElement, useCallback} from 'react';
import {defineMessage, useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {Chip} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {formatNearbyCityChoice} from '@veduta/app/components/create/messages';
import {SmallText} from '@veduta/app/components/text';
import {useNearbyCity} from '@veduta/app/hooks/useNearbyCity';

const SUBSTITUTE_MESSAGE = defineMessage<{kind: string}>({
  defaultMessage:
    '{kind, select, park {You’ll get an imagined landscape that suits it.} island {You’ll get an imagined island with a harbor village.} airport {You’ll get an imagined terminal and runway.} resort {You’ll get an imagined resort in the local style.} region {You’ll get imagined countryside with a small town.} other {You’ll get an imagined town in the local style.}}',
  description: 'What a scene shows of a place that has no landmarks in the app',
});

/** Says what a scene of a place without landmarks shows. In a suburb, it offers the nearby city's landmarks. */
export function NoLandmarksNote({city}: {city: City}): ReactElement {
  const intl = useIntl();
  const nearbyCity = useNearbyCity(city);
  const chooseNearbyCity = useCallback(() => nearbyCity?.setIsChosen(true), [nearbyCity]);

  return (
    <Box>
      <SmallText weight="bold">
        {intl.formatMessage(
          {defaultMessage: 'We haven’t modelled landmarks for {place} yet.', description: 'Shown in Create before any credit is spent'},
          {place: city.place.name},
        )}
      </SmallText>
      <SmallText color="textSecondary">{intl.formatMessage(SUBSTITUTE_MESSAGE, {kind: city.place.kind ?? 'town'})}</SmallText>
      {nearbyCity && (
        <Row paddingTop={8} paddingBottom={4}>
          <Chip label={formatNearbyCityChoice(intl, nearbyCity.name)} icon="business-outline" size="medium" onPress={chooseNearbyCity} />
        </Row>
      )}
    </Box>
  );
}
