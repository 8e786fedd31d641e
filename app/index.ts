import {registerApp} from '@veduta/app/registerApp';
import {createPhoneServices} from '@veduta/app/services/phone/phoneServices';
import {getApiUrl} from '@veduta/app/services/apiUrl';

registerApp(createPhoneServices(getApiUrl()));
