import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/createApp';
import type { Services } from '@/types/services.types';

// A static import would evaluate the native-only modules in the browser.
const services: Services =
  Platform.OS === 'web'
    ? require('./createBrowserServices').createBrowserServices()
    : require('./createPhoneServices').createPhoneServices();

registerRootComponent(createApp(services));
