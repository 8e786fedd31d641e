import {useCallback, useRef} from 'react';
import {useIntl} from 'react-intl';

import {useServices} from '@veduta/app/hooks/useServices';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import type {DialogOptions} from '@veduta/app/services/system';

/** `cancelLabel` defaults to "Cancel". */
type ConfirmOptions = Omit<DialogOptions, 'cancelLabel'> & Partial<Pick<DialogOptions, 'cancelLabel'>>;

/** Returns a function that shows the platform's alert, and resolves to true if the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const intl = useIntl();
  const {system} = useServices();
  const isOpen = useRef(false);

  return useCallback(
    async ({cancelLabel = intl.formatMessage(COMMON_MESSAGES.cancel), ...options}) => {
      // The second tap of a double tap can arrive before the alert covers its button.
      if (isOpen.current) return false;
      isOpen.current = true;
      const isConfirmed = await system.showDialog({...options, cancelLabel});
      isOpen.current = false;
      return isConfirmed;
    },
    [intl, system],
  );
}
