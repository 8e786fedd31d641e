import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Spinner, TextButton} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useBottomInset} from '@veduta/app/hooks/useBottomInset';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER} from '@veduta/app/theme';

interface HistoryFooterProps {
  query: UseInfiniteQueryResult;
}

function HistoryStatus({query: {isPending, isError, isFetchNextPageError, hasNextPage, fetchNextPage, refetch}}: HistoryFooterProps): ReactElement | null {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const retryRequest = useCallback(() => void (isFetchNextPageError ? fetchNextPage() : refetch()), [fetchNextPage, isFetchNextPageError, refetch]);

  if (isOnline && isError) {
    return (
      <>
        <SmallText color="textSecondary">{intl.formatMessage({defaultMessage: 'Couldn’t load all of your history.', description: 'Note under the credit history'})}</SmallText>
        <TextButton label={intl.formatMessage(COMMON_MESSAGES.retry)} onPress={retryRequest} />
      </>
    );
  }
  if (!isPending && !hasNextPage) {
    return null;
  }
  if (isOnline) {
    return <Spinner />;
  }
  return <SmallText color="textSecondary">{intl.formatMessage({defaultMessage: 'Connect to see all of your history.', description: 'Note under the credit history'})}</SmallText>;
}

/** Says why more history is not shown, and clears the home bar. */
export function HistoryFooter({query}: HistoryFooterProps): ReactElement {
  return (
    <Box align="center" padding={GUTTER} paddingBottom={GUTTER + useBottomInset()}>
      <HistoryStatus query={query} />
    </Box>
  );
}
