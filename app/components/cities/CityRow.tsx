import {type ReactElement, type ReactNode, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {type City, isLastKnownLocation} from '@veduta/app/cities/city';
import {getLocationMessage} from '@veduta/app/cities/messages';
import {formatPlaceArea, formatPlaceName} from '@veduta/app/cities/placeNames';
import {CheckedThumbnail} from '@veduta/app/components/cities/CheckedThumbnail';
import {CityAlertTag} from '@veduta/app/components/cities/CityAlertTag';
import {formatRowAlerts, formatRowConditions} from '@veduta/app/components/cities/cityRowText';
import {Box, Icon, Row, Touchable, type TouchableProps} from '@veduta/app/components/core';
import {BodyText, CaptionText, HeadingText, MaxFontScaleContext, SmallText, TitleText} from '@veduta/app/components/text';
import {useSelectedCity} from '@veduta/app/hooks/useCities';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeather} from '@veduta/app/hooks/useWeather';
import {GUTTER, MAX_FONT_SCALES, MIN_TARGET_SIZE} from '@veduta/app/theme';
import {SNAPSHOT_MAX_AGE_MS} from '@veduta/domain/weather/snapshot';

const REGULAR_LAYOUT = {thumbnailSize: 92, NameText: HeadingText};
const COMPACT_LAYOUT = {thumbnailSize: 64, NameText: BodyText};

export interface CityRowProps extends Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  city: City;
  /** Moves the temperatures into the text column, for a narrow screen or large text. */
  isCompact: boolean;
  onSelect: (cityId: string) => void;
  dragHandle?: ReactNode;
}

export function CityRow({city, isCompact, onSelect, dragHandle, ...accessibilityProps}: CityRowProps): ReactElement {
  const intl = useIntl();
  const formats = {intl, formatter: useFormatter()};
  // The row shows no minute data, which is stale sooner.
  const {forecast} = useWeather(city, {minAgeMs: SNAPSHOT_MAX_AGE_MS});
  const isSelected = useSelectedCity()?.id === city.id;
  const selectCity = useCallback(() => onSelect(city.id), [city.id, onSelect]);

  const {thumbnailSize, NameText} = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const name = formatPlaceName(intl, city.place);
  const area = formatPlaceArea(city.place);
  const {status, temperature, highLow, highLowLabel} = formatRowConditions(formats, forecast);
  const alertText = forecast && formatRowAlerts(formats, city, forecast);
  const locationText = city.isCurrentLocation && intl.formatMessage(getLocationMessage(city));
  const locationColor = isLastKnownLocation(city) ? 'warning' : 'accent';
  const label = [name, status, temperature, highLowLabel, alertText, area, locationText].filter(Boolean).join(', ');

  return (
    <Row background="surface" align="stretch">
      <Touchable label={label} accessibilityState={{selected: isSelected}} onPress={selectCity} style={{flex: 1}} {...accessibilityProps}>
        <Row gap={12} paddingY={10} style={{paddingLeft: GUTTER}}>
          <CheckedThumbnail city={city} size={thumbnailSize} mark={isSelected ? 'checked' : 'none'} />
          <MaxFontScaleContext value={MAX_FONT_SCALES.title}>
            <Box flex={1}>
              {locationText && (
                <Row gap={4}>
                  <Icon name="navigate" color={locationColor} size={12} />
                  <CaptionText color={locationColor} weight="bold" flex={1}>
                    {locationText}
                  </CaptionText>
                </Row>
              )}
              <Row gap={8} align="baseline">
                <NameText weight="black" flex={1}>
                  {name}
                </NameText>
                {!isCompact && <TitleText>{temperature}</TitleText>}
              </Row>
              <Row gap={8} align="baseline">
                <SmallText color="textSecondary" flex={1}>
                  {formatPlaceArea(city.place, {isShort: true})}
                </SmallText>
                {!isCompact && <CaptionText color="textSecondary">{highLow}</CaptionText>}
              </Row>
              {status && <SmallText color="textSecondary">{status}</SmallText>}
              {isCompact && (
                <Row wrap align="baseline" style={{columnGap: 8}}>
                  <HeadingText>{temperature}</HeadingText>
                  <CaptionText color="textSecondary">{highLow}</CaptionText>
                </Row>
              )}
              {forecast && alertText && <CityAlertTag severity={forecast.alerts[0].severity} text={alertText} />}
            </Box>
          </MaxFontScaleContext>
        </Row>
      </Touchable>
      <Box width={MIN_TARGET_SIZE}>{dragHandle}</Box>
    </Row>
  );
}
