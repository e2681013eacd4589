import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from './keepAwake';

const DEFAULT_TAG = 'navigation';

export const deviceKeepAwake: KeepAwakeService = {
  activate: (tag = DEFAULT_TAG) => activateKeepAwakeAsync(tag),
  deactivate: (tag = DEFAULT_TAG) => deactivateKeepAwake(tag),
};
