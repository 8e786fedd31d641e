import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {STYLE_SAMPLES} from '@veduta/app/assets/samples';
import type {City} from '@veduta/app/cities/city';
import {ScreenFooter, ScrollContent} from '@veduta/app/components/content';
import {Box, Row, Separator} from '@veduta/app/components/core';
import {GenerateButton} from '@veduta/app/components/create/GenerateButton';
import {QualityOption} from '@veduta/app/components/create/QualityOption';
import {StyleSection} from '@veduta/app/components/create/StyleSection';
import {SubjectSection} from '@veduta/app/components/create/SubjectSection';
import {BuyingUnavailableNotice} from '@veduta/app/components/credits/BuyingUnavailableNotice';
import {CaptionText} from '@veduta/app/components/text';
import {useJobCost} from '@veduta/app/hooks/useJobCost';
import {useLandmarkChoice} from '@veduta/app/hooks/useLandmarkChoice';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useWeather} from '@veduta/app/hooks/useWeather';
import {formatProOfferTerms} from '@veduta/app/scenes/messages';
import {QUALITIES, type Quality} from '@veduta/domain/sceneOptions';

interface CreateFormProps {
  city: City;
}

export function CreateForm({city}: CreateFormProps): ReactElement {
  const intl = useIntl();
  const [style, setStyle] = usePreference('style');
  const [selectedQuality, setSelectedQuality] = useState<Quality>('standard');
  const {cost, regularCost} = useJobCost({kind: 'image', quality: selectedQuality});
  const sampleSet = useLandmarkChoice(city).landmarks?.length === 0 ? 'regional' : 'landmark';
  const sampleTime = useWeather(city).forecast?.phrase.time === 'night' ? 'night' : 'day';
  return (
    <>
      <ScrollContent>
        <Box>
          <BuyingUnavailableNotice />
          <SubjectSection city={city} />
        </Box>
        <StyleSection samples={STYLE_SAMPLES[sampleSet][sampleTime]} selectedStyle={style} onSelect={setStyle} />
      </ScrollContent>
      <Separator />
      <ScreenFooter background="surface">
        <Row gap={8} role="radiogroup" aria-label={intl.formatMessage({defaultMessage: 'Quality', description: 'Screen reader label of the choice between Standard and Pro'})}>
          {QUALITIES.map(quality => (
            <QualityOption key={quality} quality={quality} isSelected={quality === selectedQuality} onSelect={setSelectedQuality} />
          ))}
        </Row>
        {cost < regularCost && <CaptionText color="textSecondary">{formatProOfferTerms(intl, regularCost)}</CaptionText>}
        <GenerateButton
          city={city}
          sceneStyle={style}
          quality={selectedQuality}
          icon="color-wand-outline"
          label={intl.formatMessage({defaultMessage: 'Generate', description: 'Button that spends credits to make a scene'})}
        />
      </ScreenFooter>
    </>
  );
}
