import { type ReactElement, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import type { IconShape } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';

const useOpenPanel = create<{ label: string | null }>(() => ({ label: null }));

function closePanel(label: string): void {
  if (useOpenPanel.getState().label === label) useOpenPanel.setState({ label: null });
}

interface PanelButtonProps {
  label: string;
  icon: IconShape;
  children: ReactNode;
}

/** A toolbar button with a sheet that leaves the viewport live. Opening one closes the others. */
export function PanelButton({ label, icon, children }: PanelButtonProps): ReactElement {
  const open = useOpenPanel((panel) => panel.label === label);
  useEffect(() => () => closePanel(label), [label]);
  return (
    <>
      <IconButton
        label={label}
        icon={icon}
        selected={open}
        onPress={() => useOpenPanel.setState({ label: open ? null : label })}
      />
      <Sheet live title={label} open={open} onClose={() => closePanel(label)}>
        {children}
      </Sheet>
    </>
  );
}
