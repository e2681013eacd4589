import { useServices } from '@/services';

import { getNavigationController, type NavigationController } from './NavigationController';

export function useNavigationController(): NavigationController {
  return getNavigationController(useServices());
}
