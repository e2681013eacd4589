import { router } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedRoute } from '@/api/plans';
import { DetailSection } from '@/components/routing/options/DetailRow';
import { Notice } from '@/components/ui';
import type { VehicleProfile } from '@/services/routing';

import { ChargingPlanPanel } from './ChargingPlanPanel';
import { FuelPlanPanel } from './FuelPlanPanel';

function canPlan(profile: VehicleProfile): boolean {
  const storageValues =
    profile.fuelType === 'ELECTRIC'
      ? [profile.batteryCapacityKwh, profile.maxChargingPowerKw, profile.plugType]
      : [profile.fuelType, profile.tankCapacity];
  return [profile.consumptionPer100, ...storageValues].every(Boolean);
}

/** The fuel plan or the charging plan of a route option, for a motor vehicle. */
export function PlanSection(route: PlannedRoute): ReactNode {
  const { t } = useTranslation('plans');
  const { profile } = route.request;
  const isElectric = profile.fuelType === 'ELECTRIC';
  const kind = isElectric ? 'charging' : 'fuel';
  const Panel = isElectric ? ChargingPlanPanel : FuelPlanPanel;
  return (
    <DetailSection title={t(`${kind}.title`)}>
      {canPlan(profile) ? (
        <Panel {...route} />
      ) : (
        <Notice
          icon={isElectric ? Zap : Fuel}
          message={t(`${kind}.setUp`)}
          action={{ label: t('setUp'), onPress: () => router.push('/vehicles/planned') }}
        />
      )}
    </DetailSection>
  );
}
