import { createPersistedStore } from './createPersistedStore';

/** Percentages of the tank or of the usable battery. */
export interface Levels {
  levelPercent: number;
  reservePercent: number;
  arrivalPercent: number;
}

export interface PlanSettings {
  fuel: Levels;
  charging: Levels;
  /** The euros that an extra fuel stop must save. */
  stopCost: number;
}

export type PlanKind = 'fuel' | 'charging';

export const usePlanSettingsStore = createPersistedStore<PlanSettings>({
  name: 'planSettings',
  version: 1,
  initialState: {
    fuel: { levelPercent: 50, reservePercent: 10, arrivalPercent: 10 },
    charging: { levelPercent: 80, reservePercent: 10, arrivalPercent: 10 },
    stopCost: 2,
  },
});

export function updateLevels(kind: PlanKind, changes: Partial<Levels>): void {
  usePlanSettingsStore.setState((settings) => ({ [kind]: { ...settings[kind], ...changes } }));
}

export function setStopCost(stopCost: number): void {
  usePlanSettingsStore.setState({ stopCost });
}
