import type { ReactElement } from 'react';

import type { DockSide } from './sheet-placement';
import { useSheets } from './sheet-store';
import { SheetPanel } from './SheetPanel';

export function SheetHost({ dockSide }: { dockSide: DockSide }): ReactElement {
  const sheets = useSheets();
  const topLive = sheets.filter((sheet) => sheet.content.live && !sheet.leaving).at(-1);
  return (
    <>
      {sheets.map((sheet) => (
        <SheetPanel
          key={sheet.id}
          sheet={sheet}
          dockSide={dockSide}
          // Live sheets share one place, so only the top one shows.
          hidden={sheet.content.live === true && !sheet.leaving && sheet !== topLive}
        />
      ))}
    </>
  );
}
