import {registerApp} from '@veduta/app/registerApp';
import {createBrowserServices} from '@veduta/dev/browser/browserServices';
import {BrowserShell} from '@veduta/dev/browser/BrowserShell';
import {addDevServices} from '@veduta/dev/devServices';

registerApp(addDevServices(createBrowserServices()), BrowserShell);
