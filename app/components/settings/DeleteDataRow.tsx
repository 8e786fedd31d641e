import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';

import {ListRow} from '@veduta/app/components/content';
import {DELETION_MESSAGES} from '@veduta/app/components/devices/messages';
import {useDeleteData} from '@veduta/app/hooks/useDeleteData';
import {useOtherDevices} from '@veduta/app/hooks/useOtherDevices';
import {useTheme} from '@veduta/app/theme';

/** Asks for a plain confirmation only when the server says that no other phone uses the wallet. */
export function DeleteDataRow(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {deleteData, isDeleting} = useDeleteData('onlyPhone');
  const {refetch: fetchOtherDevices, isFetching} = useOtherDevices({enabled: false});
  const isBusy = isFetching || isDeleting;

  const startDeletion = useCallback(() => {
    if (!isBusy) {
      void fetchOtherDevices().then(({isSuccess, data}) => (isSuccess && data.length === 0 ? deleteData() : navigation.navigate('DeleteData')));
    }
  }, [deleteData, fetchOtherDevices, isBusy, navigation]);

  return (
    <ListRow
      icon="trash-outline"
      tone="danger"
      title={intl.formatMessage(DELETION_MESSAGES.deleteAllData)}
      trailing={isBusy && <ActivityIndicator color={colors.danger} aria-hidden />}
      onPress={startDeletion}
    />
  );
}
