import type {ReactElement} from 'react';

import {ListRow} from '@veduta/app/components/content';
import {Icon, type IconName} from '@veduta/app/components/core';

interface DatasetStatusRowProps {
  icon: IconName;
  title: string;
  status: string;
}

/** Takes the place of a dataset that has nothing to show, and says why. */
export function DatasetStatusRow({icon, title, status}: DatasetStatusRowProps): ReactElement {
  return <ListRow title={title} value={status} leading={<Icon name={icon} color="textSecondary" />} />;
}
