import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetContent {
  title: string;
  onClose: () => void;
  /** For changes that show on the model: no scrim, under half of a phone's screen, at the side of a wide one. */
  live?: boolean;
  /** Stays in view under the part that scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export interface ShownSheet {
  id: string;
  content: SheetContent;
  /** Closed, and sliding away. */
  leaving: boolean;
  /** Once it is laid out. */
  size?: { width: number; height: number };
}

/** From bottom to top. */
export const useSheets = create<ShownSheet[]>(() => []);

export function showSheet(id: string, content: SheetContent): void {
  const shown = { id, content, leaving: false };
  useSheets.setState(
    (sheets) =>
      sheets.some((sheet) => sheet.id === id && !sheet.leaving)
        ? sheets.map((sheet) => (sheet.id === id ? { ...sheet, content } : sheet))
        : [...sheets.filter((sheet) => sheet.id !== id), shown],
    true,
  );
}

export function measureSheet(id: string, size: ShownSheet['size']): void {
  useSheets.setState((sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, size } : sheet)), true);
}

export function closeSheet(id: string): void {
  useSheets.setState(
    (sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, leaving: true } : sheet)),
    true,
  );
}

export function forgetSheet(id: string): void {
  useSheets.setState((sheets) => sheets.filter((sheet) => sheet.id !== id || !sheet.leaving), true);
}
