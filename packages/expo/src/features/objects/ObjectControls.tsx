import { poseReference } from '@sculpt/core/editing/image-edits';
import { changeOf } from '@sculpt/core/handles/motion';
import type { Reference } from '@sculpt/core/project/project';
import Copy from 'lucide-react-native/icons/copy';
import ImageIcon from 'lucide-react-native/icons/image';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useProject } from '../../store/open-project';
import { getSelectedObject, selectObject, useWorkspace } from '../../store/workspace';
import { Dock } from '../editor/Dock';
import { Toolbar } from '../editor/Toolbar';
import { useHandleKind } from '../handles/handle-kind';
import { HandleKinds } from '../handles/HandleKinds';
import { useHandles } from '../handles/use-handles';
import { removeReference } from '../images/actions';
import { ImagesPanel } from '../images/ImagesPanel';
import { ReferenceRow } from '../images/ReferenceParts';
import { getSelectedReference, selectReference, useSelectedReference } from '../images/selected-reference';
import { ModifiersButton } from '../modifiers/ModifiersButton';
import { useShortcut } from '../shortcuts/use-shortcut';
import { useViewportTool } from '../viewport/hooks';
import { viewport } from '../viewport/viewport';
import { duplicate, remove } from './actions';
import { AddButton } from './AddButton';
import { Outliner } from './Outliner';
import { PanelButton } from './PanelButton';
import { useObjectHandles } from './posing';
import { Properties } from './Properties';

export function ObjectControls(): ReactElement {
  const hasObject = useWorkspace((state) => state.selectedId !== null);
  const hasSelection = useSelectedReference() !== null || hasObject;

  useViewportTool({
    tap({ point }) {
      selectReference(null);
      selectObject(viewport.pick(point)?.objectId ?? null);
    },
  });
  useObjectHandles();
  useReferenceHandles();
  useShortcut('duplicate', duplicateSelected);
  useShortcut('delete', deleteSelected);

  return (
    <>
      <Toolbar>
        <PanelButton label="Outliner" icon={List}>
          <Outliner />
          <References />
        </PanelButton>
        <PanelButton label="Properties" icon={SlidersHorizontal}>
          <Properties />
        </PanelButton>
        <ModifiersButton />
        <PanelButton label="Reference and texture" icon={ImageIcon}>
          <ImagesPanel />
        </PanelButton>
      </Toolbar>
      <Dock
        tools={
          <>
            <AddButton />
            <IconButton label="Duplicate" icon={Copy} disabled={!hasObject} onPress={duplicateSelected} />
            <IconButton label="Delete" icon={Trash} disabled={!hasSelection} onPress={deleteSelected} />
          </>
        }
      >
        <HandleKinds disabled={!hasSelection} />
      </Dock>
    </>
  );
}

function References(): ReactElement[] {
  const references = useProject((project) => project.references);
  return references.map((reference) => <ReferenceRow key={reference.id} reference={reference} />);
}

function useReferenceHandles(): void {
  const { kind } = useHandleKind();
  useHandles({
    rig: () => {
      const reference = getSelectedReference();
      if (!reference?.visible) return null;
      return { kind, pivot: reference.transform.position, orientation: reference.transform.rotation };
    },
    begin: ({ pivot }) => {
      const { id, transform } = getSelectedReference() as Reference;
      return (motion) => poseReference(id, changeOf(transform, motion, pivot));
    },
  });
}

function duplicateSelected(): void {
  const object = getSelectedObject();
  if (object) duplicate(object);
}

function deleteSelected(): void {
  const [object, reference] = [getSelectedObject(), getSelectedReference()];
  if (object) remove(object);
  else if (reference) removeReference(reference);
}
