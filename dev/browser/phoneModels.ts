import type {EdgeInsets} from 'react-native-safe-area-context';

import type {Size} from '@veduta/domain/framing';

export interface PhoneModel extends Size {
  cornerRadius: number;
  insets: EdgeInsets;
}

export const PHONE_MODELS = {
  small: {width: 320, height: 568, cornerRadius: 12, insets: {top: 20, bottom: 0, left: 0, right: 0}},
  regular: {width: 390, height: 844, cornerRadius: 46, insets: {top: 47, bottom: 34, left: 0, right: 0}},
  large: {width: 430, height: 932, cornerRadius: 54, insets: {top: 59, bottom: 34, left: 0, right: 0}},
} satisfies Record<string, PhoneModel>;
export type PhoneModelName = keyof typeof PHONE_MODELS;
