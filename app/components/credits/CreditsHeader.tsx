import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CircleButton} from '@veduta/app/components/content';
import {Box, Icon, Row} from '@veduta/app/components/core';
import {CREDIT_MESSAGES, formatBalanceLabel} from '@veduta/app/components/credits/messages';
import {BodyText, HeadingText, MaxFontScaleContext} from '@veduta/app/components/text';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER, HEIGHTS, ICON_SIZES, MAX_FONT_SCALES, OVERLAY_STYLES} from '@veduta/app/theme';
import {type Credits, getTotalCredits} from '@veduta/domain/credits';

export const CREDITS_HEADER_HEIGHT = 56;

interface CreditsHeaderProps {
  credits: Credits | undefined;
  /** It is transparent while it lies over the town's sky. */
  isOverArt: boolean;
}

function BalanceLabel({total, isOverArt}: {total: number; isOverArt: boolean}): ReactElement {
  const intl = useIntl();
  const {chip, text} = isOverArt ? OVERLAY_STYLES.navy : ({chip: 'tint', text: 'accent'} as const);
  return (
    <Row accessible role="group" aria-label={formatBalanceLabel(intl, total)} gap={6} minHeight={HEIGHTS.chip} paddingX={12} radius="full" background={chip}>
      <Icon name="diamond-outline" color={text} size={ICON_SIZES.chip} />
      <BodyText color={text} weight="bold">
        {intl.formatNumber(total)}
      </BodyText>
    </Row>
  );
}

/** Floats over the top of the screen, so the content must leave room for it. */
export function CreditsHeader({credits, isOverArt}: CreditsHeaderProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top;
  const closeScreen = useCallback(() => navigation.goBack(), [navigation]);

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.bar}>
      <Row
        height={topInset + CREDITS_HEADER_HEIGHT}
        paddingTop={topInset}
        paddingX={GUTTER}
        background={isOverArt ? 'transparent' : 'surface'}
        style={{position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1}}>
        <Row flex={1}>{credits && <BalanceLabel total={getTotalCredits(credits.balance)} isOverArt={isOverArt} />}</Row>
        <Box minHeight={HEIGHTS.chip} justify="center" paddingX={14} radius="full" background={isOverArt ? 'lightArtChip' : 'transparent'}>
          <HeadingText role="heading" color={isOverArt ? 'onLightArt' : 'text'}>
            {intl.formatMessage(CREDIT_MESSAGES.credits)}
          </HeadingText>
        </Box>
        <Row flex={1} justify="flex-end">
          <CircleButton label={intl.formatMessage(COMMON_MESSAGES.close)} icon="close-outline" overlay={isOverArt ? 'navy' : undefined} onPress={closeScreen} />
        </Row>
      </Row>
    </MaxFontScaleContext>
  );
}
