import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {Screen, ScreenFooter} from '@veduta/app/components/content';
import {ArtPanel, ContentPanel} from '@veduta/app/components/content/panels';
import {Box, Row, Separator} from '@veduta/app/components/core';
import {CreatePreview} from '@veduta/app/components/create/CreatePreview';
import {GenerateBlockedNote, GenerateButton} from '@veduta/app/components/create/GenerateButton';
import {ProNote, QualityChoice} from '@veduta/app/components/create/QualityChoice';
import {StyleChoice} from '@veduta/app/components/create/StyleChoice';
import {SubjectSection} from '@veduta/app/components/create/SubjectSection';
import {ViewChoice} from '@veduta/app/components/create/ViewChoice';
import {BuyingUnavailableNotice} from '@veduta/app/components/credits/BuyingUnavailableNotice';
import {CityHeader} from '@veduta/app/components/weather/WeatherHeader';
import {useDraft} from '@veduta/app/hooks/useDraft';
import {useImageOrder} from '@veduta/app/hooks/useImageOrder';
import {useWeather} from '@veduta/app/hooks/useWeather';
import {FALLBACK_PHRASE, getSkyTheme} from '@veduta/app/theme/skyThemes';
import {listViews} from '@veduta/domain/sceneRotation';
import {getSceneWeather} from '@veduta/domain/weather/forecast';

interface CreateFormProps {
  city: City;
}

export function CreateForm({city}: CreateFormProps): ReactElement {
  const intl = useIntl();
  const {forecast} = useWeather(city);
  const {options, setStyle, setQuality, setView} = useDraft(city);
  const orderState = useImageOrder(city, options);
  const {choices, plan} = orderState;

  const time = forecast?.phrase.time ?? 'day';
  const town = choices ? {placeId: choices.placeId, time} : null;
  const overlay = getSkyTheme({...FALLBACK_PHRASE, time}).topOverlay;
  const offeredViews = listViews({style: options.style, quality: 'pro', hasWater: choices?.hasWater ?? false});
  const hasUnusedLandmarks = choices?.landmarks.length !== plan?.landmarkIds.length;
  const isViewAvailable = plan === null || plan.view === options.view;

  return (
    <Screen overlay={overlay} background="surface">
      <ArtPanel>
        <CreatePreview placeId={choices?.placeId ?? city.place.id} time={time} plan={plan} mayShowOtherLandmarks={hasUnusedLandmarks} overlay={overlay} />
        <CityHeader city={city} overlay={overlay} />
      </ArtPanel>
      <ContentPanel background="surface">
        <SubjectSection city={city} weather={forecast && getSceneWeather(forecast)} choices={choices} plan={plan} neighborhood={options.neighborhood} />
        <StyleChoice town={town} selectedStyle={options.style} onSelect={setStyle} />
        <ViewChoice town={town} views={offeredViews} selectedView={isViewAvailable ? options.view : undefined} onSelect={setView} />
        <BuyingUnavailableNotice />
      </ContentPanel>
      <Separator />
      <ScreenFooter gap={8} paddingTop={8} paddingBottom={8}>
        {options.quality === 'pro' && <ProNote />}
        <GenerateBlockedNote orderState={orderState} />
        <Row gap={8}>
          <QualityChoice selectedQuality={options.quality} onSelect={setQuality} />
          <Box flex={1}>
            <GenerateButton
              orderState={orderState}
              icon="color-wand-outline"
              label={intl.formatMessage({defaultMessage: 'Generate', description: 'Button that spends credits to make a scene'})}
              isCompact
            />
          </Box>
        </Row>
      </ScreenFooter>
    </Screen>
  );
}
