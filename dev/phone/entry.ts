import {createPhoneServices} from '@veduta/app/phoneServices';
import {registerApp} from '@veduta/app/registerApp';
import {getApiUrl} from '@veduta/app/services/apiUrl';
import {addDevServices} from '@veduta/dev/devServices';
import {PhoneShell} from '@veduta/dev/phone/PhoneShell';

registerApp(addDevServices(createPhoneServices(getApiUrl())), PhoneShell);
