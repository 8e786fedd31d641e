import {Image} from 'expo-image';
import {type ReactElement, useCallback, useState} from 'react';
import {useIntl} from 'react-intl';

import {TextButton} from '@veduta/app/components/content';
import {Row} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useOpenUrl} from '@veduta/app/hooks/useOpenUrl';
import {useTheme} from '@veduta/app/theme';
import {WEATHER_SERVICE_NAME} from '@veduta/app/weather/weatherMessages';
import type {Attribution} from '@veduta/domain/weather/snapshot';

const LOGO_SIZE = {width: 78, height: 15};

/** Apple requires its mark and the legal link wherever its data is shown. The name replaces a mark that cannot load. */
export function WeatherAttribution({attribution}: {attribution: Attribution}): ReactElement {
  const intl = useIntl();
  const {colorScheme} = useTheme();
  const openLegalPage = useOpenUrl(attribution.legalUrl);
  const [hasLogoFailed, setHasLogoFailed] = useState(false);
  const handleLogoError = useCallback(() => setHasLogoFailed(true), []);

  return (
    <Row wrap justify="center" style={{columnGap: 12}}>
      <Row wrap justify="center" style={{columnGap: 4, flexShrink: 1}}>
        <SmallText color="textSecondary">{intl.formatMessage({defaultMessage: 'Data from', description: 'Precedes the Apple Weather logo'})}</SmallText>
        {attribution.logoUrls && !hasLogoFailed ? (
          <Image source={attribution.logoUrls[colorScheme]} accessible accessibilityLabel={WEATHER_SERVICE_NAME} contentFit="contain" style={LOGO_SIZE} onError={handleLogoError} />
        ) : (
          <SmallText weight="bold">{WEATHER_SERVICE_NAME}</SmallText>
        )}
      </Row>
      <TextButton
        label={intl.formatMessage({defaultMessage: 'Other data sources', description: 'Link to the legal attribution of the weather data'})}
        role="link"
        size="medium"
        onPress={openLegalPage}
      />
    </Row>
  );
}
