import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {useConfirm} from '@veduta/app/hooks/useConfirm';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import {deleteAllData} from '@veduta/app/runtime/deleteAllData';
import type {DeletionScope} from '@veduta/app/scenes/deletion';

const CONFIRMATIONS = {
  onlyPhone: defineMessages({
    title: {defaultMessage: 'Delete all your data?', description: 'Title of the dialog that confirms deleting all data'},
    message: {
      defaultMessage: 'Your scenes, cities and settings will be deleted for good, from this phone and our server. You keep your credits, and a subscription isn’t cancelled.',
      description: 'Message of the dialog that confirms deleting all data',
    },
    confirm: {defaultMessage: 'Delete everything', description: 'Button that confirms deleting all data'},
  }),
  everywhere: defineMessages({
    title: {defaultMessage: 'Delete your scenes everywhere?', description: 'Title of the dialog that confirms deleting all data on every phone'},
    message: {
      defaultMessage: 'They will be deleted for good, from our server and from every phone that uses your credits.',
      description: 'Message of the dialog that confirms deleting all scenes on every phone',
    },
    confirm: {defaultMessage: 'Delete', description: 'Button that confirms deleting all data on every phone'},
  }),
  thisPhone: defineMessages({
    title: {defaultMessage: 'Remove everything from this phone?', description: 'Title of the dialog that confirms removing all data from this phone alone'},
    message: {
      defaultMessage: 'Your credits and scenes stay behind. The recovery code that this phone showed in Credits stops working.',
      description: 'Message of the dialog that confirms removing all data from this phone alone',
    },
    confirm: {defaultMessage: 'Remove', description: 'Button that confirms removing all data from this phone alone'},
  }),
};

interface DataDeleter {
  /** Asks for confirmation first. */
  deleteData: () => void;
  isDeleting: boolean;
}

/** `onlyPhone` deletes everywhere, in the words for a user who has no other phone. */
export function useDeleteData(variant: keyof typeof CONFIRMATIONS): DataDeleter {
  const intl = useIntl();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const {showError} = useToast();
  const {mutate, isPending} = useMutation({mutationFn: () => deleteAllData(runtime, variant === 'thisPhone' ? 'thisPhone' : 'everywhere'), onError: showError});

  const deleteData = useCallback(() => {
    const messages = CONFIRMATIONS[variant];
    const texts = {title: intl.formatMessage(messages.title), message: intl.formatMessage(messages.message), confirmLabel: intl.formatMessage(messages.confirm)};
    void confirm({...texts, isDestructive: true}).then(isConfirmed => isConfirmed && mutate());
  }, [confirm, intl, mutate, variant]);
  return {deleteData, isDeleting: isPending};
}

/** The scope of a deletion of all data that the server has not confirmed, if there is one. */
export function usePendingDeletion(): DeletionScope | null {
  const {isRemovalPending, pendingPurgeId} = useStore(useRuntime().scenes.deletion);
  if (pendingPurgeId !== null) {
    return 'everywhere';
  }
  return isRemovalPending ? 'thisPhone' : null;
}
