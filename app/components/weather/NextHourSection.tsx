import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import Animated, {type SharedValue} from 'react-native-reanimated';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText, CapitalsText, HeadingText} from '@veduta/app/components/text';
import {MinuteChart} from '@veduta/app/components/weather/MinuteChart';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useIsScrolledPast, useScrollFade} from '@veduta/app/hooks/useScrollEffects';
import {GUTTER, ICON_SIZES} from '@veduta/app/theme';
import {formatOutlook} from '@veduta/app/weather/formatOutlook';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {getOutlook} from '@veduta/domain/weather/outlook';

const SUMMARY_FADE = {visibleAt: 8, hiddenAt: 36};
const HEADING_FADE = {hiddenAt: 28, visibleAt: 64};

interface NextHourSectionProps {
  forecast: Forecast;
  isRefreshing: boolean;
  scrollOffset: SharedValue<number>;
  onExpand: () => void;
}

/** While the sheet is collapsed it shows a one-line summary, which scrolling cross-fades into the heading of the chart. */
export function NextHourSection({forecast, isRefreshing, scrollOffset, onExpand}: NextHourSectionProps): ReactElement {
  const intl = useIntl();
  const summaryStyle = useScrollFade(scrollOffset, SUMMARY_FADE);
  const headingStyle = useScrollFade(scrollOffset, HEADING_FADE);
  const isExpanded = useIsScrolledPast(scrollOffset, SUMMARY_FADE.hiddenAt);

  const outlook = getOutlook(forecast);
  const isUnknown = outlook.kind === 'unknown';
  const sentence = isUnknown && isRefreshing ? intl.formatMessage(WEATHER_MESSAGES.checking) : formatOutlook(intl, outlook);

  return (
    <Box background="surface" gap={6} padding={GUTTER}>
      <Animated.View style={headingStyle}>
        <CapitalsText role="heading" color="textSecondary">
          {intl.formatMessage({defaultMessage: 'Next hour', description: 'Heading of the minute-by-minute precipitation'})}
        </CapitalsText>
        <HeadingText>{sentence}</HeadingText>
      </Animated.View>
      {forecast.minutesStatus === 'available' && <MinuteChart minutes={forecast.minutes} />}
      {!isExpanded && (
        <Animated.View style={[{position: 'absolute', top: 0, left: 0, right: 0}, summaryStyle]}>
          <Touchable
            label={intl.formatMessage({defaultMessage: '{summary}. Show the forecast', description: 'Screen reader label of the next-hour summary'}, {summary: sentence})}
            onPress={onExpand}>
            <Row gap={12} minHeight={SHEET_ROW_HEIGHT} paddingX={GUTTER}>
              <Icon name="umbrella-outline" color={isUnknown ? 'textSecondary' : 'accent'} />
              <BodyText weight="bold" flex={1}>
                {sentence}
              </BodyText>
              <Icon name="chevron-down" color="textSecondary" size={ICON_SIZES.chip} />
            </Row>
          </Touchable>
        </Animated.View>
      )}
    </Box>
  );
}
