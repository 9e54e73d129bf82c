import { findEdges } from '@sculpt/core/mesh/edges';
import type { MeshObject } from '@sculpt/core/project/project';
import Grid from 'lucide-react-native/icons/grid-2x2-plus';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { runWithProgress } from '../../store/jobs';
import { getEditor } from '../../store/open-project';
import { getSelectedMesh, useSelectedMesh } from '../../store/workspace';
import { SubdivideSheet } from './SubdivideSheet';

/** A toolbar button, with its sheet, for the selected mesh. */
export function SubdivideButton(): ReactElement {
  const selected = useSelectedMesh();
  /** The object as it was before any preview. */
  const [subject, setSubject] = useState<MeshObject | null>(null);
  if (subject && subject.id !== selected?.id) setSubject(null);

  const open = async (): Promise<void> => {
    getEditor().settle();
    const object = getSelectedMesh();
    // The sheet's count needs the edges, which a large mesh is slow to list.
    if (object && (await runWithProgress('Counting vertices', findEdges(object.surface.mesh))))
      setSubject(object);
  };
  return (
    <>
      <IconButton
        label="Subdivide"
        icon={Grid}
        selected={subject !== null}
        disabled={!selected}
        onPress={() => (subject ? setSubject(null) : void open())}
      />
      {subject ? <SubdivideSheet object={subject} onClose={() => setSubject(null)} /> : null}
    </>
  );
}
