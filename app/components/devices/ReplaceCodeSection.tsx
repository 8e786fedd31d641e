import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button, Section} from '@veduta/app/components/content';
import {SmallText} from '@veduta/app/components/text';
import {useConfirm} from '@veduta/app/hooks/useConfirm';
import {useReplaceRecoveryCode} from '@veduta/app/hooks/useRecoveryCode';

const MESSAGES = defineMessages({
  advice: {
    defaultMessage: 'Lost a phone, or did someone see your code? Replace it to sign out every other phone.',
    description: 'Explanation above the button that replaces the recovery code',
  },
  replace: {defaultMessage: 'Replace code', description: 'Button that replaces the recovery code'},
  title: {defaultMessage: 'Replace your recovery code?', description: 'Title of the dialog that confirms replacing the recovery code'},
  message: {
    defaultMessage: 'Every earlier code stops working, and your other phones are signed out. Your credits and scenes stay with this phone.',
    description: 'Message of the dialog that confirms replacing the recovery code',
  },
  confirm: {defaultMessage: 'Replace', description: 'Button that confirms replacing the recovery code'},
});

export function ReplaceCodeSection(): ReactElement {
  const intl = useIntl();
  const confirm = useConfirm();
  const {mutate, isPending} = useReplaceRecoveryCode();
  const replaceCode = useCallback(() => {
    const texts = {title: intl.formatMessage(MESSAGES.title), message: intl.formatMessage(MESSAGES.message), confirmLabel: intl.formatMessage(MESSAGES.confirm)};
    void confirm({...texts, isDestructive: true}).then(isConfirmed => isConfirmed && mutate());
  }, [confirm, intl, mutate]);

  return (
    <Section gap={12} paddingY={16}>
      <SmallText color="textSecondary">{intl.formatMessage(MESSAGES.advice)}</SmallText>
      <Button label={intl.formatMessage(MESSAGES.replace)} icon="refresh-outline" variant="outline" isBusy={isPending} onPress={replaceCode} />
    </Section>
  );
}
