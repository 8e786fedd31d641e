import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {QueryFallback, Screen, ScreenHeader, ScrollContent, Section} from '@veduta/app/components/content';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {RecoveryIntro} from '@veduta/app/components/credits/RecoveryIntro';
import {OtherDevicesSection} from '@veduta/app/components/devices/OtherDevicesSection';
import {RecoveryCodeCard} from '@veduta/app/components/devices/RecoveryCodeCard';
import {ReplaceCodeSection} from '@veduta/app/components/devices/ReplaceCodeSection';
import {SmallText} from '@veduta/app/components/text';
import {useOtherDevices} from '@veduta/app/hooks/useOtherDevices';
import {useRecoveryCode} from '@veduta/app/hooks/useRecoveryCode';

const MESSAGES = defineMessages({
  intro: {defaultMessage: 'This code brings your credits and scenes back on any phone.', description: 'Explanation above the recovery code'},
  advice: {
    defaultMessage: 'Keep it somewhere private, such as a password manager. Anyone who has it can spend your credits and see your scenes.',
    description: 'Advice under the recovery code',
  },
});

export function RecoveryCodeScreen(): ReactElement {
  const intl = useIntl();
  const query = useRecoveryCode('device');
  const {data: otherDevices = []} = useOtherDevices();
  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage(CREDIT_MESSAGES.recoveryCode)} exit="back" />
      {query.data ? (
        <ScrollContent>
          <Section gap={16} paddingY={24}>
            <RecoveryIntro icon="key-outline" message={intl.formatMessage(MESSAGES.intro)} />
            <RecoveryCodeCard code={query.data} />
            <SmallText color="textSecondary">{intl.formatMessage(MESSAGES.advice)}</SmallText>
          </Section>
          <OtherDevicesSection devices={otherDevices} />
          <ReplaceCodeSection />
        </ScrollContent>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
