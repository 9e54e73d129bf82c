import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Entitlement {
  pro: boolean;
  receiptToken: string;
  /** ISO 8601. */
  purchasedAt: string;
}

const NONE: Entitlement = { pro: false, receiptToken: '', purchasedAt: '' };

export const useEntitlement = create<Entitlement>()(
  persist(() => NONE, { name: 'entitlement', storage: createJSONStorage(() => AsyncStorage) }),
);
