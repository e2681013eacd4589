import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCountryName } from '@/hooks/useCountryName';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteCalculation, Waypoint } from '@/services/routing';

interface RouteNoticesProps {
  notices: RouteCalculation['notices'];
  stops: Waypoint[];
}

export function RouteNotices({ notices, stops }: RouteNoticesProps): ReactNode {
  const { t } = useTranslation('routing');
  const { formatDistance } = useFormatters();
  const getCountryName = useCountryName();
  return notices.map(({ code, country, stopIndex, distanceM }, index) => {
    const distance = formatDistance(distanceM ?? 0);
    const message = t(`notices.${code}`, {
      country: country && getCountryName(country),
      stop: stopIndex === null ? '' : stops[stopIndex]?.label,
      distance,
    });
    const namesAffectedDistance = code.endsWith('NOT_AVOIDED') && Boolean(distanceM);
    return (
      <Notice
        key={index}
        icon={TriangleAlert}
        color={code === 'VEHICLE_EXCEEDS_LIMIT' ? 'error' : 'priceMid'}
        message={namesAffectedDistance ? t('notices.affected', { message, distance }) : message}
      />
    );
  });
}
