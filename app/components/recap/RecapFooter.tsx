import {useCallback, type ReactElement} from 'react';
import {FormattedMessage, useIntl, type IntlShape} from 'react-intl';

import {Button, ScreenFooter} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {SpendButton, type CommonRequestFields} from '@veduta/app/components/jobs/SpendButton';
import {formatRecapCaption, formatRecapTitle} from '@veduta/app/components/recap/recapText';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import type {JobSubmission} from '@veduta/app/scenes/jobs';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {limitRecapScenes, type RecapPreset} from '@veduta/app/scenes/rules/recap';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {MAX_RECAP_FRAMES, MIN_RECAP_FRAMES} from '@veduta/domain/sceneRequest';

function formatLimitNote(intl: IntlShape, sceneCount: number): string {
  const limits = {min: MIN_RECAP_FRAMES, max: MAX_RECAP_FRAMES};
  if (sceneCount < MIN_RECAP_FRAMES) {
    return intl.formatMessage({defaultMessage: 'A recap needs at least {min}. Try a wider range.', description: 'Why a recap cannot be made; min is a number of scenes'}, limits);
  }
  if (sceneCount > MAX_RECAP_FRAMES) {
    return intl.formatMessage(
      {defaultMessage: 'The recap will use {max}, spread evenly.', description: 'Shown when a range has too many scenes; max is a number of scenes'},
      limits,
    );
  }
  return intl.formatMessage({defaultMessage: 'A recap takes {min} to {max}, oldest first.', description: 'How many scenes a recap takes'}, limits);
}

interface RecapFooterProps {
  /** Every scene in the range, oldest first. */
  scenes: SavedScene[];
  preset: RecapPreset | null;
}

export function RecapFooter({scenes, preset}: RecapFooterProps): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const label = intl.formatMessage(SCENE_MESSAGES.makeRecap);
  const offlineLabel = intl.formatMessage({defaultMessage: 'Connect to make a recap', description: 'The disabled recap button while offline'});

  const buildSubmission = useCallback(
    (commonFields: CommonRequestFields): JobSubmission => {
      const frames = limitRecapScenes(scenes).map(scene => ({sceneId: scene.id, caption: formatRecapCaption(formatter, scene)}));
      return {request: {...commonFields, kind: 'recap', title: formatRecapTitle(intl, formatter, scenes, preset), frames}, subject: scenes[scenes.length - 1]};
    },
    [intl, formatter, scenes, preset],
  );

  return (
    <ScreenFooter>
      <Row gap={8}>
        <Box flex={1} aria-live="polite">
          <HeadingText>
            <FormattedMessage
              defaultMessage="{count, plural, =0 {No scenes in this range} one {# scene in this range} other {# scenes in this range}}"
              description="How many scenes the chosen dates cover"
              values={{count: scenes.length}}
            />
          </HeadingText>
          <SmallText color="textSecondary">{formatLimitNote(intl, scenes.length)}</SmallText>
        </Box>
        <BalanceChip />
      </Row>
      {scenes.length < MIN_RECAP_FRAMES ? (
        <Button label={label} icon="film-outline" isDisabled />
      ) : (
        <SpendButton job={{kind: 'recap'}} label={label} offlineLabel={offlineLabel} icon="film-outline" buildSubmission={buildSubmission} />
      )}
    </ScreenFooter>
  );
}
