import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Slider, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import {
  setStopCost,
  updateLevels,
  usePlanSettingsStore,
  type PlanKind,
} from '@/store/planSettingsStore';

import { formatPercent } from './planText';

interface PlanSettingsSheetProps {
  kind: PlanKind;
  visible: boolean;
  onClose: () => void;
}

export function PlanSettingsSheet({ kind, visible, onClose }: PlanSettingsSheetProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { formatMoney } = useFormatters();
  const settings = usePlanSettingsStore();
  const levels = settings[kind];
  return (
    <Sheet visible={visible} title={t(`${kind}.title`)} onClose={onClose}>
      <Slider
        label={t('settings.reserve')}
        value={levels.reservePercent}
        min={0}
        max={30}
        step={5}
        formatValue={formatPercent}
        onChange={(reservePercent) =>
          updateLevels(kind, {
            reservePercent,
            // An arrival level that was only the reserve follows it.
            ...(levels.arrivalPercent <= levels.reservePercent && {
              arrivalPercent: reservePercent,
            }),
          })
        }
      />
      <Slider
        label={t('settings.arrival')}
        value={Math.max(levels.arrivalPercent, levels.reservePercent)}
        min={levels.reservePercent}
        max={80}
        step={5}
        formatValue={formatPercent}
        onChange={(arrivalPercent) => updateLevels(kind, { arrivalPercent })}
      />
      {kind === 'fuel' ? (
        <Slider
          label={t('settings.stopCost')}
          value={settings.stopCost}
          min={0}
          max={10}
          step={1}
          formatValue={(amount) => formatMoney(amount, 0)}
          onChange={setStopCost}
        />
      ) : (
        <Text variant="footnote" color="secondary">
          {t('settings.chargerFilters')}
        </Text>
      )}
      <Button label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  );
}
