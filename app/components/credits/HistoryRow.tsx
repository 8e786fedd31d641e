import type {ReactElement} from 'react';
import {type IntlShape, useIntl} from 'react-intl';

import {Box, Icon, type IconName, Row, Separator} from '@veduta/app/components/core';
import {formatEventDetail, formatEventTime, formatEventTitle} from '@veduta/app/components/credits/eventText';
import {SceneThumbnail} from '@veduta/app/components/scenes/SceneThumbnail';
import {BodyText, CaptionText, MaxFontScaleContext} from '@veduta/app/components/text';
import type {HistoryEvent} from '@veduta/app/credits/schemas';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useSavedScene} from '@veduta/app/hooks/useScenes';
import {useServices} from '@veduta/app/hooks/useServices';
import {GUTTER, ICON_SIZES, MAX_FONT_SCALES} from '@veduta/app/theme';
import {isRefundedJob, sumDeltas} from '@veduta/domain/ledger';

const THUMBNAIL_SIZE = 40;

const ICONS: Record<HistoryEvent['type'], IconName> = {
  standard: 'image-outline',
  pro: 'image-outline',
  video: 'play-outline',
  recap: 'film-outline',
  pack: 'bag-handle-outline',
  renewal: 'calendar-outline',
  cap_expiry: 'hourglass-outline',
  lapse: 'hourglass-outline',
  lapse_reversal: 'refresh-outline',
  revocation: 'card-outline',
  revocation_reversal: 'card-outline',
  unknown: 'diamond-outline',
  daily: 'sunny-outline',
  transfer: 'swap-horizontal-outline',
};

/** Hermes on iOS does not implement `signDisplay`. */
function formatSignedNumber(intl: IntlShape, value: number): string {
  const digits = intl.formatNumber(Math.abs(value));
  if (value === 0) return digits;
  return value > 0 ? `+${digits}` : `−${digits}`;
}

interface HistoryRowProps {
  event: HistoryEvent;
  hasSeparator: boolean;
}

export function HistoryRow({event, hasSeparator}: HistoryRowProps): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const {clock} = useServices();
  const scene = useSavedScene(event.sceneId);

  const delta = sumDeltas(event.entries);
  const amount = formatSignedNumber(intl, delta);
  const title = formatEventTitle(intl, event, scene);
  const caption = `${formatEventTime(intl, formatter, event, clock.now())} · ${formatEventDetail(intl, event)}`;

  return (
    <Box paddingX={GUTTER}>
      {hasSeparator && <Separator />}
      <MaxFontScaleContext value={MAX_FONT_SCALES.title}>
        <Row accessible role="group" aria-label={`${title}: ${amount}, ${caption}`} gap={12} paddingY={8}>
          {scene ? (
            <SceneThumbnail scene={scene} size={THUMBNAIL_SIZE} />
          ) : (
            <Box width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius="thumbnail" background="tint" align="center" justify="center">
              <Icon name={isRefundedJob(event) ? 'arrow-undo-outline' : ICONS[event.type]} color="accent" size={ICON_SIZES.button} />
            </Box>
          )}
          <Box flex={1} gap={2}>
            <BodyText weight="bold">{title}</BodyText>
            <CaptionText color="textSecondary">{caption}</CaptionText>
          </Box>
          <BodyText weight="black" color={delta > 0 ? 'success' : 'text'}>
            {amount}
          </BodyText>
        </Row>
      </MaxFontScaleContext>
    </Box>
  );
}
