import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {CircleButton} from '@veduta/app/components/content';
import {Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER} from '@veduta/app/theme';

/** A banner, so that the offer does not block the weather. */
export function NotificationOffer({onClose}: {onClose: () => void}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const acceptOffer = useCallback(() => {
    onClose();
    navigation.navigate('NotificationOffer');
  }, [navigation, onClose]);
  const label = intl.formatMessage({defaultMessage: 'Get a morning forecast and alerts', description: 'Banner on Weather that offers notifications'});

  return (
    <Row background="tint" style={{paddingLeft: GUTTER, paddingRight: 4}}>
      <Touchable label={label} onPress={acceptOffer} style={{flex: 1}}>
        <Row gap={12} minHeight={SHEET_ROW_HEIGHT}>
          <Icon name="notifications-outline" color="accent" />
          <BodyText color="accent" weight="bold" flex={1}>
            {label}
          </BodyText>
        </Row>
      </Touchable>
      <CircleButton label={intl.formatMessage(COMMON_MESSAGES.notNow)} icon="close-outline" onPress={onClose} />
    </Row>
  );
}
