import {setStringAsync} from 'expo-clipboard';
import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button, QueryFallback, Screen, ScreenHeader, ScrollContent, Section} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {RecoveryIntro} from '@veduta/app/components/credits/RecoveryIntro';
import {CapitalsText, SmallText, TitleText} from '@veduta/app/components/text';
import {useRecoveryCode} from '@veduta/app/hooks/useRecoveryCode';
import {useToast} from '@veduta/app/hooks/useToast';

/** Keeps the code's two lines of similar length on a wide phone. */
const MAX_CODE_WIDTH = 300;

const MESSAGES = defineMessages({
  intro: {defaultMessage: 'This code brings your credits and scenes back on any phone.', description: 'Explanation above the recovery code'},
  yourCode: {defaultMessage: 'Your code', description: 'Label above the recovery code'},
  copy: {defaultMessage: 'Copy code', description: 'Button that copies the recovery code'},
  copied: {defaultMessage: 'Code copied', description: 'Toast after copying the recovery code'},
  advice: {
    defaultMessage: 'Keep it somewhere private, such as a password manager. Anyone who has it can spend your credits and see your scenes. Codes you saved before still work.',
    description: 'Advice under the recovery code',
  },
});

function RecoveryCodeDetails({code}: {code: string}): ReactElement {
  const intl = useIntl();
  const {showToast, showError} = useToast();
  const copyCode = useCallback(() => {
    setStringAsync(code).then(() => showToast({tone: 'success', message: intl.formatMessage(MESSAGES.copied)}), showError);
  }, [code, intl, showError, showToast]);

  return (
    <ScrollContent>
      <Section gap={16} paddingY={24}>
        <RecoveryIntro icon="key-outline" message={intl.formatMessage(MESSAGES.intro)} />
        <Box background="navy" radius="card" align="center" gap={8} paddingX={4} paddingY={24}>
          <CapitalsText color="onNavyGold">{intl.formatMessage(MESSAGES.yourCode)}</CapitalsText>
          <TitleText selectable color="onNavy" align="center" style={{maxWidth: MAX_CODE_WIDTH}}>
            {code}
          </TitleText>
        </Box>
        <Button label={intl.formatMessage(MESSAGES.copy)} icon="copy-outline" onPress={copyCode} />
        <SmallText color="textSecondary">{intl.formatMessage(MESSAGES.advice)}</SmallText>
      </Section>
    </ScrollContent>
  );
}

export function RecoveryCodeScreen(): ReactElement {
  const intl = useIntl();
  const query = useRecoveryCode();
  return (
    <Screen background="surface">
      <ScreenHeader title={intl.formatMessage(CREDIT_MESSAGES.recoveryCode)} exit="back" />
      {query.data ? <RecoveryCodeDetails code={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
