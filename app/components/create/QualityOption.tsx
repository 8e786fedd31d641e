import {useCallback, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {OptionCard} from '@veduta/app/components/content';
import {Icon, Row} from '@veduta/app/components/core';
import {BodyText, CaptionText} from '@veduta/app/components/text';
import {useJobCost} from '@veduta/app/hooks/useJobCost';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';
import {QUALITY_NAMES, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {ICON_SIZES} from '@veduta/app/theme';
import type {Quality} from '@veduta/domain/sceneOptions';

const QUALITY_NOTES = defineMessages({
  standard: {defaultMessage: 'Quick, phone size', description: 'What Standard quality gives; about 20 characters fit'},
  pro: {defaultMessage: 'Larger, finer detail', description: 'What Pro quality gives; about 20 characters fit'},
});

interface QualityOptionProps {
  quality: Quality;
  isSelected: boolean;
  onSelect: (quality: Quality) => void;
}

export function QualityOption({quality, isSelected, onSelect}: QualityOptionProps): ReactElement {
  const intl = useIntl();
  const {cost, regularCost} = useJobCost({kind: 'image', quality});
  const selectQuality = useCallback(() => onSelect(quality), [onSelect, quality]);
  const hasOffer = cost < regularCost;
  const name = intl.formatMessage(QUALITY_NAMES[quality]);
  const note = intl.formatMessage(hasOffer ? SCENE_MESSAGES.oneTimeOffer : QUALITY_NOTES[quality]);
  return (
    <OptionCard label={[name, formatCreditCount(intl, cost), note].join(', ')} isSelected={isSelected} onPress={selectQuality}>
      <Row wrap justify="space-between" style={{columnGap: 4}}>
        <BodyText weight="black">{name}</BodyText>
        <Row gap={4}>
          <Icon name="diamond-outline" size={ICON_SIZES.chip} />
          {hasOffer && (
            <BodyText color="textSecondary" style={{textDecorationLine: 'line-through'}}>
              {regularCost}
            </BodyText>
          )}
          <BodyText weight="black">{cost}</BodyText>
        </Row>
      </Row>
      <CaptionText color={hasOffer ? 'accent' : 'textSecondary'} weight={hasOffer ? 'bold' : 'regular'}>
        {note}
      </CaptionText>
    </OptionCard>
  );
}
