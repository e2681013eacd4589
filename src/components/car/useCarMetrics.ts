import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/theme';

interface SizeClass {
  gap: number;
  tilePadding: number;
  tileIconSize: number;
  rowHeight: number;
  guidanceScale: number;
  titleVariant: TextVariant;
  detailVariant: TextVariant;
}

const sizeClasses = {
  compactPhone: {
    gap: 10,
    tilePadding: 12,
    tileIconSize: 44,
    rowHeight: 80,
    guidanceScale: 1,
    titleVariant: 'title3',
    detailVariant: 'footnote',
  },
  tallPhone: {
    gap: 10,
    tilePadding: 12,
    tileIconSize: 56,
    rowHeight: 80,
    guidanceScale: 1,
    titleVariant: 'title2',
    detailVariant: 'footnote',
  },
  dashboard: {
    gap: 12,
    tilePadding: 18,
    tileIconSize: 64,
    rowHeight: 80,
    guidanceScale: 1,
    titleVariant: 'title2',
    detailVariant: 'body',
  },
  wideDashboard: {
    gap: 14,
    tilePadding: 28,
    tileIconSize: 104,
    rowHeight: 94,
    guidanceScale: 1.35,
    titleVariant: 'largeTitle',
    detailVariant: 'title3',
  },
} satisfies Record<string, SizeClass>;

const MIN_TALL_PHONE_HEIGHT = 820;
const MIN_DASHBOARD_SIDE = 460;
const MIN_WIDE_DASHBOARD_SIDE = 680;

export interface CarMetrics extends SizeClass {
  isLandscape: boolean;
  isPhone: boolean;
  listColumnCount: number;
}

export function useCarMetrics(): CarMetrics {
  const { width, height } = useWindowDimensions();
  const shortSide = Math.min(width, height);
  const isLandscape = width > height;
  const isPhone = shortSide < MIN_DASHBOARD_SIDE;
  const isWide = shortSide >= MIN_WIDE_DASHBOARD_SIDE;
  const phoneClass =
    height >= MIN_TALL_PHONE_HEIGHT ? sizeClasses.tallPhone : sizeClasses.compactPhone;
  const dashboardClass = isWide ? sizeClasses.wideDashboard : sizeClasses.dashboard;
  return {
    ...(isPhone ? phoneClass : dashboardClass),
    isLandscape,
    isPhone,
    listColumnCount: isWide && isLandscape ? 2 : 1,
  };
}
