import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button, Screen, ScreenFooter, ScreenHeader, ScrollContent, Section, Spinner, StatusMessage} from '@veduta/app/components/content';
import {Separator} from '@veduta/app/components/core';
import {RecoveryIntro} from '@veduta/app/components/credits/RecoveryIntro';
import {DELETION_MESSAGES} from '@veduta/app/components/devices/messages';
import {RecoveryCodeCard} from '@veduta/app/components/devices/RecoveryCodeCard';
import {SmallText} from '@veduta/app/components/text';
import {useDeleteData} from '@veduta/app/hooks/useDeleteData';
import {useRecoveryCode} from '@veduta/app/hooks/useRecoveryCode';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';

const MESSAGES = defineMessages({
  title: {defaultMessage: 'Your new code', description: 'Title of the screen that shows a new recovery code before this phone is removed'},
  intro: {defaultMessage: 'Your credits and scenes stay behind. Save this new code to reach them from any phone.', description: 'Explanation above the new recovery code'},
  advice: {
    defaultMessage: 'This phone won’t keep the code, so store it somewhere else. You’ll need it if your other phone is gone or no longer has Veduta.',
    description: 'Advice under the new recovery code',
  },
  noCodeTitle: {defaultMessage: 'We couldn’t get a new code', description: 'Title shown when the new recovery code failed to load'},
  noCodeMessage: {
    defaultMessage: 'Without it, you need your other phone to reach your credits and scenes. Go on only if Veduta works there.',
    description: 'Message shown when the new recovery code failed to load',
  },
});

/** Shows a recovery code before the phone leaves its wallet, because the wallet's other phones may be gone. */
export function RemovePhoneScreen(): ReactElement {
  const intl = useIntl();
  const {data: code, isLoading, isError, refetch} = useRecoveryCode('spare');
  const {deleteData, isDeleting} = useDeleteData('thisPhone');
  const retryCode = useCallback(() => void refetch(), [refetch]);

  return (
    <Screen background="surface">
      <ScreenHeader title={intl.formatMessage(MESSAGES.title)} exit="back" />
      <ScrollContent>
        {isLoading && <Spinner />}
        {code !== undefined && (
          <Section gap={16} paddingY={24}>
            <RecoveryIntro icon="key-outline" message={intl.formatMessage(MESSAGES.intro)} />
            <RecoveryCodeCard code={code} />
            <SmallText color="textSecondary">{intl.formatMessage(MESSAGES.advice)}</SmallText>
          </Section>
        )}
        {code === undefined && !isLoading && (
          <StatusMessage icon="cloud-offline-outline" title={intl.formatMessage(MESSAGES.noCodeTitle)} message={intl.formatMessage(MESSAGES.noCodeMessage)}>
            {isError && <Button label={intl.formatMessage(COMMON_MESSAGES.retry)} icon="refresh-outline" variant="outline" onPress={retryCode} />}
          </StatusMessage>
        )}
      </ScrollContent>
      <Separator />
      <ScreenFooter>
        <Button label={intl.formatMessage(DELETION_MESSAGES.removeFromPhone)} variant="danger" isDisabled={isLoading} isBusy={isDeleting} onPress={deleteData} />
      </ScreenFooter>
    </Screen>
  );
}
