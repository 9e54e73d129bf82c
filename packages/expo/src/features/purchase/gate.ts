import { create } from 'zustand';

import { useEntitlement } from '../../store/entitlement';

export const usePurchaseSheet = create(() => ({ open: false }));

export const openPurchaseSheet = (): void => usePurchaseSheet.setState({ open: true });
export const closePurchaseSheet = (): void => usePurchaseSheet.setState({ open: false });

export const hasPro = (): boolean => useEntitlement.getState().pro;
export const useHasPro = (): boolean => useEntitlement((entitlement) => entitlement.pro);

/** Every Pro action asks this first. When it says no, it has opened the Purchase sheet. */
export function requirePro(): boolean {
  if (!hasPro()) openPurchaseSheet();
  return hasPro();
}

/** The badge of a Pro action, which it wears while it is locked. */
export function useProBadge(): string | undefined {
  return useHasPro() ? undefined : 'Pro';
}
