import * as SplashScreen from 'expo-splash-screen';
import {type ReactElement, useCallback, useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {AppIcon} from '@veduta/app/components/content/AppIcon';
import {Button} from '@veduta/app/components/content/Button';
import {StatusMessage} from '@veduta/app/components/content/StatusMessage';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';

const ICON_SIZE = 88;

/** Replaces the whole app after a failed start or a render error. It must not use the runtime or navigation. */
export function AppFailure({resetErrorBoundary}: FallbackProps): ReactElement {
  const intl = useIntl();
  const retryStart = useCallback(() => resetErrorBoundary(), [resetErrorBoundary]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{flexGrow: 1}}>
      <StatusMessage
        illustration={<AppIcon size={ICON_SIZE} />}
        title={intl.formatMessage({defaultMessage: 'Veduta hit a problem', description: 'Title shown when the app cannot start or continue'})}
        message={intl.formatMessage({
          defaultMessage: 'Nothing was deleted. If this keeps happening, free up some storage and restart your phone.',
          description: 'Message shown when the app cannot start or continue',
        })}>
        <Button label={intl.formatMessage(COMMON_MESSAGES.retry)} icon="refresh-outline" onPress={retryStart} />
      </StatusMessage>
    </ScrollView>
  );
}
