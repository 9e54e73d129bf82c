import type { Preview } from '@sculpt/core/editing/editor';
import { subdivideObject } from '@sculpt/core/editing/subdivide-edit';
import { Refusal } from '@sculpt/core/errors/refusal';
import { finish } from '@sculpt/core/jobs/job';
import type { SubdivisionStyle } from '@sculpt/core/mesh/subdivision/points';
import { isLight, type MeshSize, sizeOf, subdividedSize } from '@sculpt/core/modeling/modifiers/size';
import { checkNewMeshSize } from '@sculpt/core/project/limits';
import type { MeshObject } from '@sculpt/core/project/project';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { Button } from '../../components/Button';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLatest } from '../../components/use-latest';
import { getEditor, getProject } from '../../store/open-project';
import { applySlowEdit } from '../../store/slow-edit';

const LABEL = 'Subdivide';

const STYLES = [
  { value: 'smooth', label: 'Smooth' },
  { value: 'flat', label: 'Flat' },
] as const;

const EFFECTS: Record<SubdivisionStyle, string> = {
  smooth: 'Rounds the shape, and keeps the paint.',
  flat: 'Keeps the shape and the paint.',
};

function obstacleTo(object: MeshObject, size: MeshSize): string | null {
  try {
    checkNewMeshSize(getProject(), object, size);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return `${error.message} ${error.detail}`;
    throw error;
  }
}

/** A light mesh shows the result while the sheet is open. */
export function SubdivideSheet({
  object,
  onClose,
}: {
  object: MeshObject;
  onClose: () => void;
}): ReactElement {
  const [style, setStyle] = useState<SubdivisionStyle>('smooth');
  const before = sizeOf(object.surface.mesh);
  const after = subdividedSize(before, 1);
  const [obstacle] = useState(() => obstacleTo(object, after));
  const isPreviewed = !obstacle && isLight(after, object.modifiers);
  const preview = useRef<Preview | null>(null);
  const close = useLatest(onClose);

  useEffect(() => {
    if (!isPreviewed) return;
    const editor = getEditor();
    const draft = (preview.current = editor.preview(LABEL));
    draft.show((project) => finish(subdivideObject(object.id, style)(project)));
    // Any other edit takes the preview as it stands.
    const unsubscribe = editor.subscribe(({ kind }) => (kind === 'step' ? close.current() : undefined));
    return () => {
      unsubscribe();
      draft.cancel();
    };
  }, [close, isPreviewed, object.id, style]);

  const subdivide = (): void => {
    if (isPreviewed) preview.current?.commit();
    else void applySlowEdit(LABEL, object.id, subdivideObject(object.id, style));
    onClose();
  };
  return (
    <Sheet
      title={LABEL}
      live={isPreviewed}
      onClose={onClose}
      footer={<Button kind="main" label={LABEL} disabled={obstacle !== null} onPress={subdivide} />}
    >
      <Segmented label="Style" options={STYLES} value={style} onChange={setStyle} />
      <Text variant="action">
        From {before.vertices().toLocaleString('en')} to {after.vertices().toLocaleString('en')} vertices
      </Text>
      <Text tone={obstacle ? 'danger' : 'muted'}>{obstacle ?? EFFECTS[style]}</Text>
    </Sheet>
  );
}
