import {type ReactElement, useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import type {SharedValue} from 'react-native-reanimated';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {MinuteChart, SmallMinuteChart} from '@veduta/app/components/weather/MinuteChart';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useIsScrolledPast} from '@veduta/app/hooks/useScrollEffects';
import {GUTTER, ICON_SIZES} from '@veduta/app/theme';
import {formatOutlook} from '@veduta/app/weather/formatOutlook';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';
import {getOutlook} from '@veduta/domain/weather/outlook';
import {isWetMinute} from '@veduta/domain/weather/precipitation';

/** From this scroll offset on, the large chart has room on screen. */
const OPEN_SHEET_OFFSET = 80;

interface NextHourSectionProps {
  forecast: Forecast;
  isRefreshing: boolean;
  scrollOffset: SharedValue<number>;
  onExpand: () => void;
}

/** A line about the next hour. Pressing it opens the collapsed sheet, and then toggles the large chart, which a wet hour starts with. */
export function NextHourSection({forecast, isRefreshing, scrollOffset, onExpand}: NextHourSectionProps): ReactElement {
  const intl = useIntl();
  const outlook = getOutlook(forecast);
  const sentence = outlook.kind === 'unknown' && isRefreshing ? intl.formatMessage(WEATHER_MESSAGES.checking) : formatOutlook(intl, outlook);
  const hasChart = outlook.kind !== 'unknown' && outlook.kind !== 'unsupported';

  const isSheetOpen = useIsScrolledPast(scrollOffset, OPEN_SHEET_OFFSET);
  const [isChartRequested, setIsChartRequested] = useState<boolean>();
  const isChartOpen = hasChart && (isChartRequested ?? forecast.minutes.some(isWetMinute));
  const handlePress = useCallback(() => {
    setIsChartRequested(!isSheetOpen || !isChartOpen);
    if (!isSheetOpen) onExpand();
  }, [isChartOpen, isSheetOpen, onExpand]);

  const isPressable = hasChart || !isSheetOpen;
  const line = (
    <Row gap={10} minHeight={SHEET_ROW_HEIGHT - 1} paddingY={3}>
      <Icon name="umbrella-outline" color={hasChart ? 'accent' : 'textSecondary'} />
      <BodyText weight="bold" style={{flexShrink: 1, flexGrow: hasChart ? 0 : 1}}>
        {sentence}
      </BodyText>
      {hasChart && <SmallMinuteChart minutes={forecast.minutes} />}
      {isPressable && <Icon name={isSheetOpen && isChartOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={ICON_SIZES.chip} />}
    </Row>
  );
  const openSheetLabel = intl.formatMessage({defaultMessage: '{summary}. Show the forecast', description: 'Screen reader label of the next-hour summary'}, {summary: sentence});

  return (
    <Box background="surface" paddingX={GUTTER} paddingBottom={isChartOpen ? 12 : 0}>
      {isPressable ? (
        <Touchable label={isSheetOpen ? sentence : openSheetLabel} aria-expanded={isSheetOpen && isChartOpen} onPress={handlePress}>
          {line}
        </Touchable>
      ) : (
        line
      )}
      {isChartOpen && <MinuteChart minutes={forecast.minutes} />}
    </Box>
  );
}
