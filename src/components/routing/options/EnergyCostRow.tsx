import { router } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { TariffSheet } from '@/components/vehicles/TariffSheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteOption } from '@/services/routing';

import { DetailRow } from './DetailRow';

const UNIT_SYMBOLS = { LITRE: 'l', KILOGRAM: 'kg', KWH: 'kWh' };

/** The energy cost with its working, or the reason why it is unavailable with a way to fix it. */
export function EnergyCostRow({
  option: { energy, energyCost },
}: {
  option: RouteOption;
}): ReactNode {
  const { t } = useTranslation('routing');
  const { formatMoney, formatNumber } = useFormatters();
  const [isTariffOpen, setIsTariffOpen] = useState(false);
  if (!energy) return null;
  const { amount, unit, pricePerUnit, priceBasis, unavailableReason } = energy;
  const isElectric = unit === 'KWH';
  const icon = isElectric ? Zap : Fuel;

  if (unavailableReason) {
    const onPress = () =>
      unavailableReason === 'NO_ELECTRICITY_TARIFF'
        ? setIsTariffOpen(true)
        : router.push('/vehicles/planned');
    return (
      <>
        <Notice
          icon={icon}
          message={t(`cost.gaps.${unavailableReason}`)}
          action={
            unavailableReason === 'NO_FUEL_PRICE' ? undefined : { label: t('cost.add'), onPress }
          }
        />
        <TariffSheet visible={isTariffOpen} onClose={() => setIsTariffOpen(false)} />
      </>
    );
  }

  if (energyCost === null || amount === null || pricePerUnit === null || !unit || !priceBasis)
    return null;
  const working = t('cost.working', {
    amount: `${formatNumber(amount, amount < 10 ? 2 : 1)}\u00A0${UNIT_SYMBOLS[unit]}`,
    price: `${formatMoney(pricePerUnit, isElectric ? 2 : 3)}/${UNIT_SYMBOLS[unit]}`,
  });
  return (
    <DetailRow
      icon={icon}
      title={t(isElectric ? 'cost.electricity' : 'cost.fuel')}
      note={`${working} · ${t(`cost.basis.${priceBasis}`)}`}
      value={formatMoney(energyCost)}
    />
  );
}
