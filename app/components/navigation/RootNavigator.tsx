import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {TabNavigator} from '@veduta/app/components/navigation/TabNavigator';
import type {RootParams} from '@veduta/app/routes';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{headerShown: false, animation: isMotionReduced ? 'fade' : 'default'}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  );
}
