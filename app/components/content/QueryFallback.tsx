import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content/Button';
import {Spinner} from '@veduta/app/components/content/Spinner';
import {StatusMessage} from '@veduta/app/components/content/StatusMessage';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {formatError} from '@veduta/app/lang/errorMessages';
import {hasErrorCode} from '@veduta/app/network/requestError';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {refetch: () => Promise<unknown>};
}

/** The offline, loading, missing or failed state of a query. Render it only while the query has no data, so that an error never hides cached data. */
export function QueryFallback({query: {error, isFetching, refetch}}: QueryFallbackProps): ReactElement {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const retryQuery = useCallback(() => void refetch(), [refetch]);

  if (!isOnline) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={intl.formatMessage({defaultMessage: 'You’re offline', description: 'Title shown when there is no connection and nothing saved to show'})}
        message={intl.formatMessage({defaultMessage: 'This will load as soon as you’re connected.', description: 'Message under the offline title'})}
      />
    );
  }
  if (!error) {
    return <Spinner />;
  }
  if (hasErrorCode(error, 'not_found', 'place_not_found')) {
    return (
      <StatusMessage
        icon="search-outline"
        title={intl.formatMessage({defaultMessage: 'Nothing here', description: 'Title shown when an item does not exist'})}
        message={formatError(intl, error)}
      />
    );
  }
  return (
    <StatusMessage
      icon="alert-circle-outline"
      title={intl.formatMessage({defaultMessage: 'That didn’t load', description: 'Title shown when a request failed'})}
      message={formatError(intl, error)}>
      <Button label={intl.formatMessage(COMMON_MESSAGES.retry)} icon="refresh-outline" isBusy={isFetching} onPress={retryQuery} />
    </StatusMessage>
  );
}
