import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Settings {
  leftHanded: boolean;
  pressureSize: boolean;
  pressureStrength: boolean;
  toursSeen: string[];
}

const DEFAULTS: Settings = { leftHanded: false, pressureSize: false, pressureStrength: true, toursSeen: [] };

export const useSettings = create<Settings>()(
  persist(() => DEFAULTS, { name: 'settings', storage: createJSONStorage(() => AsyncStorage) }),
);

export function updateSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}
