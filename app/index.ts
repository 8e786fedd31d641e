import {createPhoneServices} from '@veduta/app/phoneServices';
import {registerApp} from '@veduta/app/registerApp';
import {getApiUrl} from '@veduta/app/services/apiUrl';

registerApp(createPhoneServices(getApiUrl()));
