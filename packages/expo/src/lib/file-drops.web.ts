import type { DropHandlers } from './file-drops';
import { browserFile } from './outside-file';

const EVENTS = ['dragenter', 'dragover', 'dragleave', 'drop'] as const;

export function onFileDrop({ hover, drop }: DropHandlers): () => void {
  // Every element on the way has its own enter and leave.
  let entered = 0;
  const handle = (event: DragEvent): void => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser leaves the app to show the file.
    event.preventDefault();
    if (event.type === 'dragenter') entered++;
    else if (event.type === 'dragleave') entered = Math.max(0, entered - 1);
    else if (event.type === 'drop') entered = 0;
    hover(entered > 0);
    if (event.type === 'drop') drop(Array.from(event.dataTransfer.files, browserFile));
  };
  EVENTS.forEach((type) => window.addEventListener(type, handle));
  return () => EVENTS.forEach((type) => window.removeEventListener(type, handle));
}
