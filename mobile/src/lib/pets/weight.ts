import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

interface WeightUnitState {
  weightUnit: WeightUnit;
}

const useWeightUnitStore = create<WeightUnitState>()(
  persist(
    (): WeightUnitState => ({
      weightUnit: getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg',
    }),
    { name: 'weight-unit', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function useWeightUnit(): WeightUnit {
  return useWeightUnitStore((state) => state.weightUnit);
}

export function setWeightUnit(weightUnit: WeightUnit): void {
  useWeightUnitStore.setState({ weightUnit });
}

/** Rounds to grams, which is precise enough for a weight in pounds to convert back unchanged. */
export function convertToKilograms(weight: number, unit: WeightUnit): number {
  return Number((weight * KILOGRAMS_PER_UNIT[unit]).toFixed(3));
}

export function convertFromKilograms(weightKg: number, unit: WeightUnit): number {
  return Number((weightKg / KILOGRAMS_PER_UNIT[unit]).toFixed(2));
}
