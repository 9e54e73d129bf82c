import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useSelectedMesh } from '../../store/workspace';
import { ModifierStack } from './ModifierStack';

/** A toolbar button, with its sheet, for the selected mesh. */
export function ModifiersButton(): ReactElement {
  const object = useSelectedMesh();
  const [open, setOpen] = useState(false);
  if (open && !object) setOpen(false);
  return (
    <>
      <IconButton
        label="Modifiers"
        icon={Wrench}
        selected={open}
        disabled={!object}
        onPress={() => setOpen(!open)}
      />
      {open && object ? (
        <Sheet live title="Modifiers" onClose={() => setOpen(false)}>
          <ModifierStack key={object.id} object={object} />
        </Sheet>
      ) : null}
    </>
  );
}
