import '@expo/metro-runtime';
import './global.css';

import { configureApi } from '@/api/client';
import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/deviceServices';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the API base URL before building.');
}

configureApi({ baseUrl });
registerApp(deviceServices);
