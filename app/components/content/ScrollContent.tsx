import type {ReactElement, RefAttributes} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

import {useBottomInset} from '@veduta/app/hooks/useBottomInset';
import {SECTION_GAP} from '@veduta/app/theme';

/** The scrolling body of a screen. It spaces its sections, and clears the home bar. */
export function ScrollContent({contentContainerStyle, ...scrollProps}: ScrollViewProps & RefAttributes<ScrollView>): ReactElement {
  const paddingBottom = useBottomInset();
  return <ScrollView {...scrollProps} contentContainerStyle={[{flexGrow: 1, gap: SECTION_GAP, paddingBottom}, contentContainerStyle]} />;
}
