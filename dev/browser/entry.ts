import {enableScreens} from 'react-native-screens';

import {registerApp} from '@veduta/app/registerApp';
import {createBrowserServices} from '@veduta/dev/browser/browserServices';
import {BrowserShell} from '@veduta/dev/browser/BrowserShell';
import {addDevServices} from '@veduta/dev/devServices';

// As on a phone, an inactive tab is hidden instead of covered, which takes its controls out of the keyboard order.
enableScreens();

// `?billing=none` previews an entry point that supplies no Billing.
const hasBilling = new URLSearchParams(location.search).get('billing') !== 'none';

void createBrowserServices()
  .then(addDevServices)
  .then(services => registerApp(hasBilling ? services : {...services, billing: undefined}, BrowserShell));
