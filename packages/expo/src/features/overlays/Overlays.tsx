import type { ReactElement, ReactNode } from 'react';

import { Coverable } from '../../components/Coverable';
import { SheetHost } from '../../components/SheetHost';
import { useKeys } from '../../lib/keys';
import { useSettings } from '../../store/settings';
import { PurchaseSheet } from '../purchase/PurchaseSheet';
import { runShortcut } from '../shortcuts/use-shortcut';
import { TourGuide } from '../tours/TourGuide';
import { Dialogs } from './Dialogs';
import { JobProgress } from './JobProgress';
import { Toasts } from './Toasts';

/** The screens, and everything that is drawn over them, from bottom to top. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  const leftHanded = useSettings((settings) => settings.leftHanded);
  useKeys(runShortcut);
  return (
    <>
      <Coverable>{children}</Coverable>
      <PurchaseSheet />
      {/* Opposite the toolbar, which stays in reach. */}
      <SheetHost dockSide={leftHanded ? 'right' : 'left'} />
      <TourGuide />
      <JobProgress />
      <Dialogs />
      <Toasts />
    </>
  );
}
