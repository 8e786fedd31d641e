import {defineMessage, type MessageDescriptor} from 'react-intl';

import type {IconName} from '@veduta/app/components/core';
import type {ColorName} from '@veduta/app/theme';
import type {AlertSeverity} from '@veduta/domain/weather/snapshot';

interface SeverityStyle {
  icon: IconName;
  background: ColorName;
  accent: ColorName;
  text: ColorName;
  label: MessageDescriptor;
}

export const SEVERITY_STYLES: Record<AlertSeverity, SeverityStyle> = {
  minor: {
    icon: 'information-circle-outline',
    background: 'tint',
    accent: 'accent',
    text: 'text',
    label: defineMessage({defaultMessage: 'Minor severity', description: 'Weather alert level 1 of 4'}),
  },
  moderate: {
    icon: 'warning-outline',
    background: 'warningBackground',
    accent: 'warning',
    text: 'text',
    label: defineMessage({defaultMessage: 'Moderate severity', description: 'Weather alert level 2 of 4'}),
  },
  severe: {
    icon: 'warning',
    background: 'danger',
    accent: 'onAccent',
    text: 'onAccent',
    label: defineMessage({defaultMessage: 'Severe', description: 'Weather alert level 3 of 4'}),
  },
  extreme: {
    icon: 'alert-circle',
    background: 'danger',
    accent: 'onAccent',
    text: 'onAccent',
    label: defineMessage({defaultMessage: 'Extreme severity', description: 'Weather alert level 4 of 4'}),
  },
};
