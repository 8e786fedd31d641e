import {useIsFocused} from '@react-navigation/native';
import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, useCallback, useEffect, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {QueryFallback, Screen, Section} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {CREDITS_HEADER_HEIGHT, CreditsHeader} from '@veduta/app/components/credits/CreditsHeader';
import {CreditsNotices} from '@veduta/app/components/credits/CreditsNotices';
import {CreditsShop} from '@veduta/app/components/credits/CreditsShop';
import {HalfPaintedTown} from '@veduta/app/components/credits/HalfPaintedTown';
import {HistoryFooter} from '@veduta/app/components/credits/HistoryFooter';
import {HistoryRow} from '@veduta/app/components/credits/HistoryRow';
import {SceneWeek} from '@veduta/app/components/credits/SceneWeek';
import {SmallText, TitleText} from '@veduta/app/components/text';
import type {HistoryEvent} from '@veduta/app/credits/schemas';
import {useSelectedCity} from '@veduta/app/hooks/useCities';
import {useCredits} from '@veduta/app/hooks/useCredits';
import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useLedger} from '@veduta/app/hooks/useLedger';
import {useSavedScenes} from '@veduta/app/hooks/useScenes';
import type {RootScreenProps} from '@veduta/app/routes';
import {listWeekScenes} from '@veduta/app/scenes/rules/sceneWeek';
import {GUTTER} from '@veduta/app/theme';
import {getShortfall} from '@veduta/domain/credits';

/** Past this scroll offset, in points, the header no longer lies over sky alone. */
const OPAQUE_HEADER_OFFSET = 24;

const getEventKey = (event: HistoryEvent) => String(event.id);
const renderEvent: ListRenderItem<HistoryEvent> = ({item, index}) => <HistoryRow event={item} hasSeparator={index > 0} />;

function TownInvitation({cityName}: {cityName: string}): ReactElement {
  const intl = useIntl();
  return (
    <Box paddingX={GUTTER} paddingTop={12}>
      <TitleText role="heading">
        {intl.formatMessage({defaultMessage: 'See {city} in color', description: 'Heading of Credits, under a half-painted town'}, {city: cityName})}
      </TitleText>
      <SmallText color="textSecondary">
        {intl.formatMessage({defaultMessage: 'A Standard scene is 1 credit. Weather is always free.', description: 'Under the heading of Credits'})}
      </SmallText>
    </Box>
  );
}

export function CreditsScreen({route}: RootScreenProps<'Credits'>): ReactElement {
  const intl = useIntl();
  const isFocused = useIsFocused();
  const creditsQuery = useCredits();
  const ledgerQuery = useLedger();
  const {data: credits, refetch: refetchCredits} = creditsQuery;
  const {data: events = [], hasNextPage, fetchNextPage} = ledgerQuery;

  const city = useSelectedCity();
  const scenes = useSavedScenes();
  const now = useCurrentMinute();
  const weekScenes = useMemo(() => (city ? listWeekScenes(scenes, city.place.id, now) : []), [city, now, scenes]);
  const showsTown = credits !== undefined && city !== null && weekScenes.length === 0;
  const headerHeight = useSafeAreaInsets().top + CREDITS_HEADER_HEIGHT;
  const [isScrolled, setIsScrolled] = useState(false);
  const isHeaderOverArt = showsTown && !isScrolled;

  // The history is read on every visit, so a cached balance could disagree with it.
  useEffect(() => void refetchCredits({cancelRefetch: false}), [refetchCredits]);

  const trackScroll = useCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => setIsScrolled(event.nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET), []);
  const loadOlderEvents = useCallback(() => void fetchNextPage({cancelRefetch: false}), [fetchNextPage]);

  const overview = credits && (
    <>
      {showsTown ? <HalfPaintedTown placeId={city.place.id} /> : <Box height={headerHeight} />}
      <CreditsNotices shortfall={getShortfall(credits.balance, route.params?.cost ?? 0)} />
      {city && (showsTown ? <TownInvitation cityName={city.place.name} /> : <SceneWeek cityName={city.place.name} scenes={weekScenes} />)}
      <CreditsShop credits={credits} hasHistory={events.length > 0} />
      {events.length > 0 && <Section title={intl.formatMessage({defaultMessage: 'History', description: 'Heading of the credit history'})} paddingTop={16} paddingBottom={0} />}
    </>
  );

  return (
    <Screen background="surface" overlay={isHeaderOverArt ? 'navy' : undefined}>
      <CreditsHeader credits={credits} isOverArt={isHeaderOverArt} />
      {overview ? (
        <FlashList
          data={events}
          keyExtractor={getEventKey}
          renderItem={renderEvent}
          ListHeaderComponent={overview}
          ListFooterComponent={<HistoryFooter query={ledgerQuery} />}
          maintainVisibleContentPosition={{disabled: true}}
          onEndReached={isFocused && hasNextPage ? loadOlderEvents : undefined}
          onEndReachedThreshold={2}
          onScroll={trackScroll}
        />
      ) : (
        <QueryFallback query={creditsQuery} />
      )}
    </Screen>
  );
}
