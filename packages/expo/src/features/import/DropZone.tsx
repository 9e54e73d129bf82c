import { isImportableName } from '@sculpt/core/formats/model/file-type';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Surface } from '../../components/Surface';
import { onFileDrop } from '../../lib/file-drops';
import type { OutsideFile } from '../../lib/outside-file';
import { useJobs } from '../../store/jobs';
import { showToast } from '../../store/toasts';
import { importFile } from './import-flow';

/** A model is often dropped together with its MTL and images. Several models become a project each. */
async function importDropped(files: OutsideFile[]): Promise<void> {
  if (useJobs.getState().length > 0) return showToast('Drop it again when this has finished.');
  const likely = files.filter(({ name }) => isImportableName(name));
  for (const file of likely.length > 0 ? likely : files.slice(0, 1)) await importFile(file);
}

/** Takes files that are dropped anywhere on the app, and covers it while they hover. */
export function DropZone(): ReactElement | null {
  const [isOver, setIsOver] = useState(false);
  useEffect(() => onFileDrop({ hover: setIsOver, drop: (files) => void importDropped(files) }), []);
  return isOver ? (
    <View className="absolute inset-0 bg-surface p-row" style={{ pointerEvents: 'none' }}>
      <Surface fill="seafoam" radius="sheet" className="flex-1">
        <EmptyState
          icon={Download}
          title="Drop to import"
          message="An OBJ, GLB, glTF or project file opens as a new project."
        />
      </Surface>
    </View>
  ) : null;
}
