import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {TabNavigator} from '@veduta/app/components/navigation/TabNavigator';
import {useStackPresentation} from '@veduta/app/components/navigation/useStackPresentation';
import {AlertScreen} from '@veduta/app/components/screens/AlertScreen';
import {AlertsScreen} from '@veduta/app/components/screens/AlertsScreen';
import {CitiesScreen} from '@veduta/app/components/screens/CitiesScreen';
import {CreditsScreen} from '@veduta/app/components/screens/CreditsScreen';
import {DayScreen} from '@veduta/app/components/screens/DayScreen';
import {DeleteDataScreen} from '@veduta/app/components/screens/DeleteDataScreen';
import {EnterRecoveryCodeScreen} from '@veduta/app/components/screens/EnterRecoveryCodeScreen';
import {LandmarksScreen} from '@veduta/app/components/screens/LandmarksScreen';
import {LicensesScreen} from '@veduta/app/components/screens/LicensesScreen';
import {NotificationOfferScreen} from '@veduta/app/components/screens/NotificationOfferScreen';
import {NotificationsScreen} from '@veduta/app/components/screens/NotificationsScreen';
import {OnboardingScreen} from '@veduta/app/components/screens/OnboardingScreen';
import {PrivacyScreen} from '@veduta/app/components/screens/PrivacyScreen';
import {ProgressScreen} from '@veduta/app/components/screens/ProgressScreen';
import {QuietHoursScreen} from '@veduta/app/components/screens/QuietHoursScreen';
import {RecapScreen} from '@veduta/app/components/screens/RecapScreen';
import {RecoveryCodeScreen} from '@veduta/app/components/screens/RecoveryCodeScreen';
import {RemovePhoneScreen} from '@veduta/app/components/screens/RemovePhoneScreen';
import {SceneScreen} from '@veduta/app/components/screens/SceneScreen';
import {SceneViewerScreen} from '@veduta/app/components/screens/SceneViewerScreen';
import {TermsScreen} from '@veduta/app/components/screens/TermsScreen';
import {WidgetCityScreen} from '@veduta/app/components/screens/WidgetCityScreen';
import {WidgetGuideScreen} from '@veduta/app/components/screens/WidgetGuideScreen';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useSceneNotices} from '@veduta/app/hooks/useSceneNotices';
import type {RootParams} from '@veduta/app/routes';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  useSceneNotices();
  const [hasOnboarded] = usePreference('hasOnboarded');
  const isMotionReduced = useReducedMotion();
  const presentation = useStackPresentation();
  const progressOptions = {animation: isMotionReduced ? 'fade' : 'slide_from_bottom', gestureDirection: 'vertical'} as const;
  return (
    <Stack.Navigator {...presentation}>
      {hasOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Day" component={DayScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="Alert" component={AlertScreen} />
          <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
          <Stack.Screen name="EnterRecoveryCode" component={EnterRecoveryCodeScreen} />
          <Stack.Screen name="Recap" component={RecapScreen} />
          <Stack.Screen name="Scene" component={SceneScreen} options={{animation: 'fade', fullScreenGestureEnabled: false}} />
          <Stack.Screen name="SceneViewer" component={SceneViewerScreen} options={{animation: 'fade', gestureEnabled: false, statusBarHidden: true, autoHideHomeIndicator: true}} />
          <Stack.Screen name="NotificationOffer" component={NotificationOfferScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="QuietHours" component={QuietHoursScreen} />
          <Stack.Screen name="WidgetCity" component={WidgetCityScreen} />
          <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
          <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
          <Stack.Screen name="RemovePhone" component={RemovePhoneScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="Landmarks" component={LandmarksScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} options={progressOptions} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The change of key closes the picker when a city chosen in it completes onboarding. */}
      <Stack.Screen name="Cities" component={CitiesScreen} navigationKey={hasOnboarded ? 'tabs' : 'onboarding'} />
    </Stack.Navigator>
  );
}
