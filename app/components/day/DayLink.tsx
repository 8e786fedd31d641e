import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';

import {Touchable, type TouchableProps} from '@veduta/app/components/core';
import type {RootParams} from '@veduta/app/routes';

/** A control that opens the Day sheet. */
export function DayLink({cityId, date, time, metric, ...touchableProps}: RootParams['Day'] & Omit<TouchableProps, 'onPress'>): ReactElement {
  const navigation = useNavigation();
  const openDay = useCallback(() => navigation.navigate('Day', {cityId, date, time, metric}), [cityId, date, metric, navigation, time]);
  return <Touchable {...touchableProps} onPress={openDay} />;
}
