import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button, Screen, ScreenHeader, ScrollContent, Section} from '@veduta/app/components/content';
import {RecoveryIntro} from '@veduta/app/components/credits/RecoveryIntro';
import {DELETION_MESSAGES} from '@veduta/app/components/devices/messages';
import {OtherDevicesSection} from '@veduta/app/components/devices/OtherDevicesSection';
import {BodyText} from '@veduta/app/components/text';
import {useDeleteData} from '@veduta/app/hooks/useDeleteData';
import {useOtherDevices} from '@veduta/app/hooks/useOtherDevices';
import type {RootScreenProps} from '@veduta/app/routes';

const MESSAGES = defineMessages({
  unchecked: {
    defaultMessage: 'We couldn’t check whether another phone uses your credits and scenes.',
    description: 'Top of the screen that offers two ways to delete all data, when the server did not answer',
  },
  removeTitle: {defaultMessage: 'Passing this phone on?', description: 'Heading above Remove from this phone'},
  removeDetail: {
    defaultMessage: 'Erase the scenes, cities and settings here. Your credits and scenes stay behind, on our server and any other phone.',
    description: 'Explains Remove from this phone',
  },
  deleteTitle: {defaultMessage: 'Done with your scenes?', description: 'Heading above Delete everywhere'},
  deleteDetail: {
    defaultMessage: 'Also delete your scenes from our server and every phone. You keep your credits, and a subscription isn’t cancelled.',
    description: 'Explains Delete everywhere',
  },
  deleteEverywhere: {defaultMessage: 'Delete everywhere', description: 'Button that deletes all scenes from the server and every phone'},
});

/** The two scopes of "Delete all my data", for a wallet that has other phones or may have. */
export function DeleteDataScreen({navigation}: RootScreenProps<'DeleteData'>): ReactElement {
  const intl = useIntl();
  const {data: devices = [], isSuccess} = useOtherDevices();
  const {deleteData, isDeleting} = useDeleteData('everywhere');
  const openRemoval = useCallback(() => navigation.navigate('RemovePhone'), [navigation]);
  const deviceSummary = intl.formatMessage(
    {
      defaultMessage: '{count, plural, =0 {No other phone uses} one {Another phone also uses} other {# other phones also use}} your credits and scenes.',
      description: 'Top of the screen that offers two ways to delete all data',
    },
    {count: devices.length},
  );
  const intro = isSuccess || devices.length > 0 ? deviceSummary : intl.formatMessage(MESSAGES.unchecked);

  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage(DELETION_MESSAGES.deleteAllData)} exit="back" />
      <ScrollContent>
        <Section paddingY={16}>
          <RecoveryIntro icon="sync-outline" message={intro} />
        </Section>
        <OtherDevicesSection devices={devices} />
        <Section title={intl.formatMessage(MESSAGES.removeTitle)} gap={12} paddingY={16}>
          <BodyText>{intl.formatMessage(MESSAGES.removeDetail)}</BodyText>
          <Button label={intl.formatMessage(DELETION_MESSAGES.removeFromPhone)} icon="log-out-outline" variant="outline" onPress={openRemoval} />
        </Section>
        <Section title={intl.formatMessage(MESSAGES.deleteTitle)} gap={12} paddingY={16}>
          <BodyText>{intl.formatMessage(MESSAGES.deleteDetail)}</BodyText>
          <Button label={intl.formatMessage(MESSAGES.deleteEverywhere)} icon="trash-outline" variant="danger" isBusy={isDeleting} onPress={deleteData} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
