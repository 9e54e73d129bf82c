import Eye from 'lucide-react-native/icons/eye';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/option';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { Toggle } from '../../components/Toggle';
import { useProject } from '../../store/open-project';
import { offersLook, setLook, setThroughCamera, setWireframe, useView } from '../../store/view';
import { useWorkspace } from '../../store/workspace';
import type { Look } from '../../three/look';
import { viewport } from '../viewport/viewport';

const LOOKS: Option<Look>[] = [
  { value: 'clay', label: 'Clay' },
  { value: 'lit', label: 'Lit' },
  { value: 'unlit', label: 'Unlit' },
];

export function ViewControls(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Frame" icon={Scan} onPress={() => viewport.frame()} />
      <IconButton label="View" icon={Eye} selected={open} onPress={() => setOpen(!open)} />
      <Sheet live title="View" open={open} onClose={() => setOpen(false)}>
        <ViewChoices />
      </Sheet>
    </>
  );
}

function ViewChoices(): ReactElement {
  const { look, wireframe, throughCamera } = useView();
  const mode = useWorkspace((state) => state.mode);
  const hasCamera = useProject((project) => project.activeCameraId !== null);
  const looks = LOOKS.filter(({ value }) => offersLook(mode, value));
  return (
    <>
      <Segmented label="Look" options={looks} value={look} onChange={setLook} />
      <Toggle label="Wireframe" value={wireframe} onChange={setWireframe} />
      {hasCamera ? (
        <Toggle label="Look through camera" value={throughCamera} onChange={setThroughCamera} />
      ) : null}
    </>
  );
}
