import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {FormattedMessage, useIntl} from 'react-intl';

import {STYLE_SAMPLES} from '@veduta/app/assets/samples';
import {Box, Row} from '@veduta/app/components/core';
import {CapitalsText, HeadingText, SmallText} from '@veduta/app/components/text';
import {useJobCost} from '@veduta/app/hooks/useJobCost';
import {formatProOfferTerms, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {RADII} from '@veduta/app/theme';
import type {Style} from '@veduta/domain/sceneOptions';

interface ProOfferCardProps {
  sceneStyle: Style;
}

export function ProOfferCard({sceneStyle}: ProOfferCardProps): ReactElement {
  const intl = useIntl();
  const {cost, regularCost} = useJobCost({kind: 'image', quality: 'pro'});
  return (
    <Row background="brand" radius="card" padding={12} gap={16}>
      <Image source={STYLE_SAMPLES.landmark.day[sceneStyle]} accessibilityLabel="" style={{width: '31%', aspectRatio: 1, borderRadius: RADII.thumbnail}} />
      <Box flex={1} gap={4}>
        <CapitalsText color="onBrandAccent">{intl.formatMessage(SCENE_MESSAGES.oneTimeOffer)}</CapitalsText>
        <HeadingText color="onBrand">
          <FormattedMessage
            defaultMessage="Pro for {cost, plural, one {# credit} other {# credits}}"
            description="Title of the offer of Pro quality at a lower cost"
            values={{cost}}
          />
        </HeadingText>
        <SmallText color="onBrand">{formatProOfferTerms(intl, regularCost)}</SmallText>
      </Box>
    </Row>
  );
}
