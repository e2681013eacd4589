import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { EmptyState, ErrorState } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessages';
import type { Waypoint } from '@/services/routing';

import { openPlanner } from '../openRoute';

const UNPROCESSABLE_STATUS = 422;

interface RouteErrorProps {
  error: unknown;
  stops: Waypoint[];
  onRetry: () => void;
}

/** A refused route leads back to the planner; any other failure can be retried. */
export function RouteError({ error, stops, onRetry }: RouteErrorProps): ReactNode {
  const { t } = useTranslation('routing');
  if (!(error instanceof ApiError) || error.status !== UNPROCESSABLE_STATUS) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  const stop = stops.find((_stop, index) => error.parameter === `stops.${index}`);
  return (
    <EmptyState
      icon={RouteOff}
      color="priceMid"
      title={stop ? t('options.stopErrorTitle', { name: stop.label }) : t('options.noRouteTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('options.editRoute'), onPress: openPlanner }}
    />
  );
}
