import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {TabNavigator} from '@veduta/app/components/navigation/TabNavigator';
import {CreditsScreen} from '@veduta/app/components/screens/CreditsScreen';
import {EnterRecoveryCodeScreen} from '@veduta/app/components/screens/EnterRecoveryCodeScreen';
import {RecoveryCodeScreen} from '@veduta/app/components/screens/RecoveryCodeScreen';
import type {RootParams} from '@veduta/app/routes';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{headerShown: false, animation: isMotionReduced ? 'fade' : 'default'}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="EnterRecoveryCode" component={EnterRecoveryCodeScreen} />
      <Stack.Group screenOptions={{animation: isMotionReduced ? 'fade' : 'slide_from_bottom'}}>
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
