import {defineMessages} from 'react-intl';

export const DELETION_MESSAGES = defineMessages({
  deleteAllData: {defaultMessage: 'Delete all my data', description: 'Row in Settings'},
  removeFromPhone: {defaultMessage: 'Remove from this phone', description: 'Button that deletes all data from this phone alone'},
});
