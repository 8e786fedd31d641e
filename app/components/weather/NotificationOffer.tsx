import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {CircleButton} from '@veduta/app/components/content';
import {Icon, Row, Touchable} from '@veduta/app/components/core';
import {NotificationsDialog} from '@veduta/app/components/settings/NotificationsDialog';
import {BodyText} from '@veduta/app/components/text';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useDisclosure} from '@veduta/app/hooks/useDisclosure';
import {useNotificationOffer} from '@veduta/app/hooks/useNotificationOffer';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER} from '@veduta/app/theme';

/** A banner, so that the offer does not block the weather. */
export function NotificationOffer(): ReactElement {
  const intl = useIntl();
  const {isOpen: isBannerOpen, close: closeBanner} = useNotificationOffer();
  const {isOpen: isDialogOpen, open: openDialog, close: closeDialog} = useDisclosure();
  const acceptOffer = useCallback(() => {
    closeBanner();
    openDialog();
  }, [closeBanner, openDialog]);
  const label = intl.formatMessage({defaultMessage: 'Get a morning forecast and alerts', description: 'Banner on Weather that offers notifications'});

  return (
    <>
      {isBannerOpen && (
        <Row background="tint" style={{paddingLeft: GUTTER, paddingRight: 4}}>
          <Touchable label={label} onPress={acceptOffer} style={{flex: 1}}>
            <Row gap={12} minHeight={SHEET_ROW_HEIGHT}>
              <Icon name="notifications-outline" color="accent" />
              <BodyText color="accent" weight="bold" flex={1}>
                {label}
              </BodyText>
            </Row>
          </Touchable>
          <CircleButton label={intl.formatMessage(COMMON_MESSAGES.notNow)} icon="close-outline" onPress={closeBanner} />
        </Row>
      )}
      <NotificationsDialog isOpen={isDialogOpen} onClose={closeDialog} />
    </>
  );
}
