/* eslint-disable @typescript-eslint/no-require-imports -- each branch loads only on its platform */
import '@expo/metro-runtime';
import '../global.css';

import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./startPreview');
else require('./startOnDevice');
