import type {ReactElement} from 'react';
import {FormattedMessage, type IntlShape, useIntl} from 'react-intl';

import {Button, ScreenFooter} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {MakeRecapButton} from '@veduta/app/components/recap/MakeRecapButton';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {formatSelectedCount, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import type {RecapForm} from '@veduta/app/scenes/rules/recap';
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
  /** The number of scenes in the range that a recap cannot use. */
  localOnlyCount: number;
  recapForm: RecapForm;
}

export function RecapFooter({scenes, localOnlyCount, recapForm}: RecapFooterProps): ReactElement {
  const intl = useIntl();
  const rangeHeading = intl.formatMessage(
    {
      defaultMessage: '{count, plural, =0 {No scenes in this range} one {# scene in this range} other {# scenes in this range}}',
      description: 'How many scenes the chosen dates cover',
    },
    {count: scenes.length},
  );
  const heading = recapForm.selection.sceneIds ? formatSelectedCount(intl, scenes.length) : rangeHeading;
  useAnnouncement(heading);

  return (
    <ScreenFooter>
      <Row gap={8}>
        <Box flex={1}>
          <HeadingText>{heading}</HeadingText>
          <SmallText color="textSecondary">{formatLimitNote(intl, scenes.length)}</SmallText>
          {localOnlyCount > 0 && (
            <SmallText color="textSecondary">
              <FormattedMessage
                defaultMessage="{count, plural, one {# more is left out, because our server can’t find it.} other {# more are left out, because our server can’t find them.}}"
                description="Shown when the chosen dates cover scenes that only the phone has"
                values={{count: localOnlyCount}}
              />
            </SmallText>
          )}
        </Box>
        <BalanceChip />
      </Row>
      {scenes.length < MIN_RECAP_FRAMES ? (
        <Button label={intl.formatMessage(SCENE_MESSAGES.makeRecap)} icon="film-outline" isDisabled />
      ) : (
        <MakeRecapButton scenes={scenes} recapForm={recapForm} />
      )}
    </ScreenFooter>
  );
}
