import Constants from 'expo-constants';

import { configureApi } from '@/api/client';
import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/deviceServices';

import { getDevelopmentApiUrl } from './apiUrl';

// A development build reaches the API on the computer that serves its bundle.
const [hostname = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];

configureApi({ baseUrl: getDevelopmentApiUrl(hostname) });
registerApp(deviceServices);
