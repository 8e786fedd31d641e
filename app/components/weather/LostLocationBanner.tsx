import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {getLocationMessage} from '@veduta/app/cities/messages';
import {Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {GUTTER, ICON_SIZES} from '@veduta/app/theme';

/** Says that the user may no longer be in `city`. It opens Cities, which can locate them again. */
export function LostLocationBanner({city}: {city: City}): ReactElement {
  const navigation = useNavigation();
  const text = useIntl().formatMessage(getLocationMessage(city));
  const openCities = useCallback(() => navigation.navigate('Cities'), [navigation]);
  return (
    <Touchable label={text} onPress={openCities}>
      <Row background="brand" gap={12} minHeight={SHEET_ROW_HEIGHT} paddingX={GUTTER}>
        <Icon name="navigate-outline" color="onBrand" />
        <BodyText color="onBrand" weight="bold" flex={1}>
          {text}
        </BodyText>
        <Icon name="chevron-forward" color="onBrand" size={ICON_SIZES.chip} />
      </Row>
    </Touchable>
  );
}
