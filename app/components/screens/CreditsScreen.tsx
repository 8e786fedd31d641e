import {useIsFocused} from '@react-navigation/native';
import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, useCallback, useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

import {QueryFallback, Screen, ScreenHeader, Section} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {BalanceCard} from '@veduta/app/components/credits/BalanceCard';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {CostSection} from '@veduta/app/components/credits/CostSection';
import {CreditsNotices} from '@veduta/app/components/credits/CreditsNotices';
import {HistoryFooter} from '@veduta/app/components/credits/HistoryFooter';
import {HistoryRow} from '@veduta/app/components/credits/HistoryRow';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {PackSection} from '@veduta/app/components/credits/PackSection';
import {RecoverySection} from '@veduta/app/components/credits/RecoverySection';
import {SubscriptionSection} from '@veduta/app/components/credits/SubscriptionSection';
import type {HistoryEvent} from '@veduta/app/credits/schemas';
import {useCredits} from '@veduta/app/hooks/useCredits';
import {useLedger} from '@veduta/app/hooks/useLedger';
import type {RootScreenProps} from '@veduta/app/routes';
import {GUTTER, SECTION_GAP} from '@veduta/app/theme';
import {type Credits, getShortfall} from '@veduta/domain/credits';

/** Past this scroll offset, in points, the card's total is out of view and the header shows it instead. */
const HEADER_BALANCE_OFFSET = 120;

const getEventKey = (event: HistoryEvent) => String(event.id);
const renderEvent: ListRenderItem<HistoryEvent> = ({item, index}) => <HistoryRow event={item} hasSeparator={index > 0} />;

function CreditsOverview({credits, cost, hasHistory}: {credits: Credits; cost: number; hasHistory: boolean}): ReactElement {
  const intl = useIntl();
  return (
    <>
      <CreditsNotices shortfall={getShortfall(credits.balance, cost)} />
      <Box background="page" gap={SECTION_GAP}>
        <Section paddingY={GUTTER}>
          <BalanceCard credits={credits} />
        </Section>
        <SubscriptionSection credits={credits} />
        <PackSection />
        {!hasHistory && <CostSection />}
        <RecoverySection />
        {hasHistory && <Section title={intl.formatMessage({defaultMessage: 'History', description: 'Heading of the credit history'})} paddingTop={16} paddingBottom={0} />}
      </Box>
    </>
  );
}

export function CreditsScreen({route}: RootScreenProps<'Credits'>): ReactElement {
  const intl = useIntl();
  const isFocused = useIsFocused();
  const creditsQuery = useCredits();
  const ledgerQuery = useLedger();
  const {data: credits, refetch: refetchCredits} = creditsQuery;
  const {data: events = [], hasNextPage, fetchNextPage} = ledgerQuery;
  const listRef = useRef<FlashListRef<HistoryEvent>>(null);
  const [isScrolled, setIsScrolled] = useState(false);

  // The history is read on every visit, so a cached balance could disagree with it.
  useEffect(() => void refetchCredits({cancelRefetch: false}), [refetchCredits]);

  const trackScroll = useCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => setIsScrolled(event.nativeEvent.contentOffset.y > HEADER_BALANCE_OFFSET), []);
  const scrollToTop = useCallback(() => listRef.current?.scrollToOffset({offset: 0}), []);
  const loadOlderEvents = useCallback(() => void fetchNextPage({cancelRefetch: false}), [fetchNextPage]);

  return (
    <Screen background="surface">
      <ScreenHeader title={intl.formatMessage(CREDIT_MESSAGES.credits)} exit="close">
        {isScrolled && <BalanceChip onPress={scrollToTop} />}
      </ScreenHeader>
      {credits ? (
        <FlashList
          ref={listRef}
          data={events}
          keyExtractor={getEventKey}
          renderItem={renderEvent}
          ListHeaderComponent={<CreditsOverview credits={credits} cost={route.params?.cost ?? 0} hasHistory={events.length > 0} />}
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
