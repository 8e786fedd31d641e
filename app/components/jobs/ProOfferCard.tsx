import type {ReactElement} from 'react';
import {FormattedMessage, useIntl} from 'react-intl';

import {STYLE_SAMPLES} from '@veduta/app/assets/samples';
import {Box, Row} from '@veduta/app/components/core';
import {CapitalsText, HeadingText, SmallText} from '@veduta/app/components/text';
import {TownPreviewThumbnail} from '@veduta/app/components/town/TownPreviewThumbnail';
import {useJobCost} from '@veduta/app/hooks/useJobCost';
import {formatProOfferTerms, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import type {SceneJob} from '@veduta/app/scenes/schemas';

interface ProOfferCardProps {
  /** The job that failed. */
  job: SceneJob;
}

export function ProOfferCard({job: {place, style, weather}}: ProOfferCardProps): ReactElement {
  const intl = useIntl();
  const {cost, regularCost} = useJobCost({kind: 'image', quality: 'pro'});
  return (
    <Row background="brand" radius="card" padding={12} gap={16}>
      <Box width="31%" radius="thumbnail" overflow="hidden" style={{aspectRatio: 1}}>
        <TownPreviewThumbnail subject={{placeId: place.id, style, view: 'town', quality: 'standard', time: weather.phrase.time}} sample={STYLE_SAMPLES[style]} />
      </Box>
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
