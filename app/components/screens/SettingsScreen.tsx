import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {ListRow, ListSection, Screen, ScreenHeader, ScrollContent} from '@veduta/app/components/content';
import {PendingDeletionNotice} from '@veduta/app/components/devices/PendingDeletionNotice';
import {CreditsRow} from '@veduta/app/components/settings/CreditsRow';
import {DeleteDataRow} from '@veduta/app/components/settings/DeleteDataRow';
import {GeneralSection} from '@veduta/app/components/settings/GeneralSection';
import {NotificationsSection} from '@veduta/app/components/settings/NotificationsSection';
import {SettingsFooter} from '@veduta/app/components/settings/SettingsFooter';
import {WidgetCityRow} from '@veduta/app/components/settings/WidgetCityRow';
import {TAB_TITLES} from '@veduta/app/lang/commonMessages';
import type {TabScreenProps} from '@veduta/app/routes';

export function SettingsScreen({navigation}: TabScreenProps<'Settings'>): ReactElement {
  const intl = useIntl();
  const openWidgetGuide = useCallback(() => navigation.navigate('WidgetGuide'), [navigation]);

  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage(TAB_TITLES.Settings)} />
      <ScrollContent>
        <PendingDeletionNotice />
        <CreditsRow />
        <GeneralSection />
        <NotificationsSection />
        <ListSection title={intl.formatMessage({defaultMessage: 'Widget', description: 'Heading in Settings'})}>
          <WidgetCityRow />
          <ListRow icon="grid-outline" title={intl.formatMessage({defaultMessage: 'How to add a widget', description: 'Row in Settings'})} onPress={openWidgetGuide} />
        </ListSection>
        <ListSection>
          <DeleteDataRow />
        </ListSection>
        <SettingsFooter />
      </ScrollContent>
    </Screen>
  );
}
