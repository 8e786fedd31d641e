import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Button, Dialog, ListRow, ListSection} from '@veduta/app/components/content';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';

/** The rows that show and accept a recovery code, and the one-time offer to save it after the first purchase. */
export function RecoverySection(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const [offer, setOffer] = usePreference('recoveryCodeOffer');

  const openCode = useCallback(() => navigation.navigate('RecoveryCode'), [navigation]);
  const openCodeForm = useCallback(() => navigation.navigate('EnterRecoveryCode'), [navigation]);
  const closeOffer = useCallback(() => setOffer('shown'), [setOffer]);
  const acceptOffer = useCallback(() => {
    closeOffer();
    openCode();
  }, [closeOffer, openCode]);

  return (
    <>
      <ListSection>
        <ListRow title={intl.formatMessage(CREDIT_MESSAGES.showRecoveryCode)} icon="key-outline" onPress={openCode} />
        <ListRow title={intl.formatMessage(CREDIT_MESSAGES.enterRecoveryCode)} icon="keypad-outline" onPress={openCodeForm} />
      </ListSection>
      <Dialog
        isOpen={offer === 'pending'}
        title={intl.formatMessage({defaultMessage: 'Keep your credits safe', description: 'Title of the dialog shown after the first purchase'})}
        message={intl.formatMessage({
          defaultMessage: 'Veduta has no accounts. Save your recovery code, and you can bring your credits and scenes to any phone.',
          description: 'Message of the dialog shown after the first purchase',
        })}
        onDismiss={closeOffer}>
        <Button label={intl.formatMessage(CREDIT_MESSAGES.showRecoveryCode)} onPress={acceptOffer} />
        <Button label={intl.formatMessage(COMMON_MESSAGES.notNow)} variant="outline" onPress={closeOffer} />
      </Dialog>
    </>
  );
}
