import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Button, Screen, ScreenHeader, StatusMessage} from '@veduta/app/components/content';
import {CreateForm} from '@veduta/app/components/create/CreateForm';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {useSelectedCity} from '@veduta/app/hooks/useCities';
import {TAB_TITLES} from '@veduta/app/lang/commonMessages';
import type {TabScreenProps} from '@veduta/app/routes';

export function CreateScreen({navigation}: TabScreenProps<'Create'>): ReactElement {
  const intl = useIntl();
  const city = useSelectedCity();
  const openCities = useCallback(() => navigation.navigate('Cities'), [navigation]);
  if (city) return <CreateForm city={city} />;

  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage(TAB_TITLES.Create)}>
        <BalanceChip />
      </ScreenHeader>
      <StatusMessage
        icon="location-outline"
        title={intl.formatMessage({defaultMessage: 'Which city shall we draw?', description: 'Title of Create when the user has no city'})}
        message={intl.formatMessage({defaultMessage: 'A scene shows a city in the weather it has right now.', description: 'Message of Create when the user has no city'})}>
        <Button label={intl.formatMessage({defaultMessage: 'Choose a city', description: 'Button that opens the city search'})} onPress={openCities} />
      </StatusMessage>
    </Screen>
  );
}
