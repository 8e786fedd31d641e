/* eslint-disable @typescript-eslint/no-require-imports -- Several of the phone's modules throw when a browser imports them. */
import {Platform} from 'react-native';

if (Platform.OS === 'web') {
  require('@veduta/dev/browser/entry');
} else {
  require('@veduta/dev/phone/entry');
}
