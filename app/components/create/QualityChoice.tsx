import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Box, Row, Touchable} from '@veduta/app/components/core';
import {CaptionText, SmallText} from '@veduta/app/components/text';
import {useJobCost} from '@veduta/app/hooks/useJobCost';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';
import {formatProOfferTerms, QUALITY_NAMES, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {MIN_TARGET_SIZE, RADII, useTheme} from '@veduta/app/theme';
import {QUALITIES, type Quality} from '@veduta/domain/sceneOptions';

interface QualityChoiceProps {
  selectedQuality: Quality;
  onSelect: (quality: Quality) => void;
}

function QualitySegment({quality, selectedQuality, onSelect}: QualityChoiceProps & {quality: Quality}): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  const {cost, regularCost} = useJobCost({kind: 'image', quality});
  const selectQuality = useCallback(() => onSelect(quality), [onSelect, quality]);

  const isSelected = quality === selectedQuality;
  const hasOffer = cost < regularCost;
  const name = intl.formatMessage(QUALITY_NAMES[quality]);
  const costText = formatCreditCount(intl, cost);
  const label = [name, costText, hasOffer && intl.formatMessage(SCENE_MESSAGES.oneTimeOffer)].filter(Boolean).join(', ');

  return (
    <Touchable label={label} role="radio" aria-checked={isSelected} onPress={selectQuality} style={{flexGrow: 1}}>
      <Box
        minHeight={MIN_TARGET_SIZE}
        align="center"
        justify="center"
        paddingX={4}
        background={isSelected ? 'surface' : 'transparent'}
        style={{borderRadius: RADII.control - 2, borderWidth: 1, borderColor: isSelected ? colors.mutedMark : colors.transparent}}>
        <SmallText weight="black" color={isSelected ? 'text' : 'textSecondary'}>
          {name}
        </SmallText>
        <CaptionText color={hasOffer ? 'accent' : 'textSecondary'} weight={hasOffer ? 'black' : 'regular'}>
          {costText}
        </CaptionText>
      </Box>
    </Touchable>
  );
}

/** The platform's segmented control has no second line for the cost. */
export function QualityChoice(props: QualityChoiceProps): ReactElement {
  const label = useIntl().formatMessage({defaultMessage: 'Quality', description: 'Screen reader label of the choice between Standard and Pro'});
  return (
    <Row role="radiogroup" aria-label={label} padding={3} radius="control" background="page" style={{minWidth: '47%'}}>
      {QUALITIES.map(quality => (
        <QualitySegment key={quality} quality={quality} {...props} />
      ))}
    </Row>
  );
}

/** Says what Pro adds, and the terms of the Pro offer while it applies. */
export function ProNote(): ReactElement {
  const intl = useIntl();
  const {cost, regularCost} = useJobCost({kind: 'image', quality: 'pro'});
  return (
    <CaptionText color="textSecondary">
      {intl.formatMessage({defaultMessage: 'Pro is larger, denser and finer, and adds the Aerial view.', description: 'What Pro quality gives'})}
      {cost < regularCost && ` ${intl.formatMessage(SCENE_MESSAGES.oneTimeOffer)}. ${formatProOfferTerms(intl, regularCost)}`}
    </CaptionText>
  );
}
