import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';

import {ListRow, ListSection} from '@veduta/app/components/content';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {useConfirm} from '@veduta/app/hooks/useConfirm';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';

/** The rows that show and accept a recovery code, and the one-time offer to save it after the first purchase. */
export function RecoverySection(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [offer, setOffer] = usePreference('recoveryCodeOffer');

  const openCode = useCallback(() => navigation.navigate('RecoveryCode'), [navigation]);
  const openCodeForm = useCallback(() => navigation.navigate('EnterRecoveryCode'), [navigation]);

  useEffect(() => {
    if (offer !== 'pending') {
      return;
    }
    setOffer('shown');
    void confirm({
      title: intl.formatMessage({defaultMessage: 'Keep your credits safe', description: 'Title of the dialog shown after the first purchase'}),
      message: intl.formatMessage({
        defaultMessage: 'Veduta has no accounts. Save your recovery code, and you can bring your credits and scenes to any phone.',
        description: 'Message of the dialog shown after the first purchase',
      }),
      confirmLabel: intl.formatMessage(CREDIT_MESSAGES.showRecoveryCode),
      cancelLabel: intl.formatMessage(COMMON_MESSAGES.notNow),
    }).then(isAccepted => isAccepted && openCode());
  }, [confirm, intl, offer, openCode, setOffer]);

  return (
    <ListSection>
      <ListRow title={intl.formatMessage(CREDIT_MESSAGES.showRecoveryCode)} icon="key-outline" onPress={openCode} />
      <ListRow title={intl.formatMessage(CREDIT_MESSAGES.enterRecoveryCode)} icon="keypad-outline" onPress={openCodeForm} />
    </ListSection>
  );
}
