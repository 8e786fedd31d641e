import {setStringAsync} from 'expo-clipboard';
import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {CapitalsText, TitleText} from '@veduta/app/components/text';
import {useToast} from '@veduta/app/hooks/useToast';

/** Keeps the code's two lines of similar length on a wide phone. */
const MAX_CODE_WIDTH = 300;

const MESSAGES = defineMessages({
  yourCode: {defaultMessage: 'Your code', description: 'Label above the recovery code'},
  copy: {defaultMessage: 'Copy code', description: 'Button that copies the recovery code'},
  copied: {defaultMessage: 'Code copied', description: 'Toast after copying the recovery code'},
});

interface RecoveryCodeCardProps {
  code: string;
}

export function RecoveryCodeCard({code}: RecoveryCodeCardProps): ReactElement {
  const intl = useIntl();
  const {showToast, showError} = useToast();
  const copyCode = useCallback(() => {
    setStringAsync(code).then(() => showToast({tone: 'success', message: intl.formatMessage(MESSAGES.copied)}), showError);
  }, [code, intl, showError, showToast]);

  return (
    <>
      <Box background="brand" radius="card" align="center" gap={8} paddingX={4} paddingY={24}>
        <CapitalsText color="onBrandAccent">{intl.formatMessage(MESSAGES.yourCode)}</CapitalsText>
        <TitleText selectable color="onBrand" align="center" style={{maxWidth: MAX_CODE_WIDTH}}>
          {code}
        </TitleText>
      </Box>
      <Button label={intl.formatMessage(MESSAGES.copy)} icon="copy-outline" onPress={copyCode} />
    </>
  );
}
