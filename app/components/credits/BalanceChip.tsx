import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Chip} from '@veduta/app/components/content';
import {CREDIT_MESSAGES, formatBalanceLabel} from '@veduta/app/components/credits/messages';
import {useCredits} from '@veduta/app/hooks/useCredits';
import type {OverlayColor} from '@veduta/app/theme';
import {getTotalCredits} from '@veduta/domain/credits';

interface BalanceChipProps {
  /** Set it when the chip lies over art. */
  overlay?: OverlayColor;
}

export function BalanceChip({overlay}: BalanceChipProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {data: credits} = useCredits();
  const openCredits = useCallback(() => navigation.navigate('Credits'), [navigation]);
  const chipProps = {icon: 'diamond-outline', overlay, onPress: openCredits} as const;

  if (!credits) {
    return <Chip {...chipProps} label="–" accessibilityLabel={intl.formatMessage(CREDIT_MESSAGES.credits)} />;
  }
  const count = getTotalCredits(credits.balance);
  return <Chip {...chipProps} label={intl.formatNumber(count)} accessibilityLabel={formatBalanceLabel(intl, count)} />;
}
