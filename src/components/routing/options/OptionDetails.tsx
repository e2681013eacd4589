import type { ReactNode } from 'react';

import { PlanSection } from '@/components/plans/PlanSection';
import { OptionTraffic } from '@/components/traffic/OptionTraffic';
import type { RouteCalculation, RouteOption, RouteRequest } from '@/services/routing';
import { isMotorised } from '@/store/vehiclesStore';

import { CostBreakdown } from './CostBreakdown';
import { LimitWarnings } from './LimitWarnings';
import { StationsAlongRoute } from './StationsAlongRoute';

interface OptionDetailsProps {
  option: RouteOption;
  request: RouteRequest;
  vehicle: RouteCalculation['vehicle'];
}

/** The sections of the expanded option card, each a DetailSection. */
export function OptionDetails({ option, request, vehicle }: OptionDetailsProps): ReactNode {
  return (
    <>
      <CostBreakdown option={option} />
      {isMotorised(request.profile.type) && <OptionTraffic option={option} />}
      {vehicle && <LimitWarnings warnings={option.warnings} vehicle={vehicle} />}
      {isMotorised(request.profile.type) && (
        <>
          <PlanSection option={option} request={request} />
          <StationsAlongRoute option={option} request={request} />
        </>
      )}
    </>
  );
}
