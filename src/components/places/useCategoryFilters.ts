import { placeCategories } from './categories';
import type { PlaceCategory } from './types';

/**
 * The filters of `category`, for a component that stays mounted when the category changes.
 * It calls the hook of every category, so that the order of hooks is constant.
 */
export function useCategoryFilters(category: PlaceCategory): object {
  const allFilters = placeCategories.map((other) => other.useFilters());
  return allFilters[placeCategories.indexOf(category)] ?? {};
}
