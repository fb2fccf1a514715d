import { Linking } from 'react-native';

import type { PhoneLinks } from '@/types/mediaServices.types';

export const phoneLinks: PhoneLinks = {
  openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  openMessages: (phoneNumber) => Linking.openURL(`sms:${phoneNumber}`),
};
