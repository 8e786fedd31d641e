import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button, Dialog, ListRow} from '@veduta/app/components/content';
import {useDisclosure} from '@veduta/app/hooks/useDisclosure';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {deleteAllData} from '@veduta/app/runtime/deleteAllData';

const MESSAGES = defineMessages({
  row: {defaultMessage: 'Delete all my data', description: 'Row in Settings'},
  title: {defaultMessage: 'Delete all your data?', description: 'Title of the dialog that confirms deleting all data'},
  message: {
    defaultMessage: 'Your scenes, cities and settings will be deleted for good, from this phone and our server. You keep your credits, and a subscription isn’t cancelled.',
    description: 'Message of the dialog that confirms deleting all data',
  },
  confirm: {defaultMessage: 'Delete everything', description: 'Button that confirms deleting all data'},
});

export function DeleteDataRow(): ReactElement {
  const intl = useIntl();
  const runtime = useRuntime();
  const {showError} = useToast();
  const dialog = useDisclosure();
  const {mutate, isPending} = useMutation({mutationFn: () => deleteAllData(runtime), onError: showError, onSettled: dialog.close});
  const confirmDeletion = useCallback(() => mutate(), [mutate]);

  return (
    <>
      <ListRow icon="trash-outline" tone="danger" title={intl.formatMessage(MESSAGES.row)} onPress={dialog.open} />
      <Dialog isOpen={dialog.isOpen} title={intl.formatMessage(MESSAGES.title)} message={intl.formatMessage(MESSAGES.message)} onDismiss={dialog.close}>
        <Button variant="danger" label={intl.formatMessage(MESSAGES.confirm)} isBusy={isPending} onPress={confirmDeletion} />
        <Button variant="outline" label={intl.formatMessage(COMMON_MESSAGES.cancel)} onPress={dialog.close} />
      </Dialog>
    </>
  );
}
