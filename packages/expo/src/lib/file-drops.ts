import type { OutsideFile } from './outside-file';

export interface DropHandlers {
  /** Files have come over the app, or left it. */
  hover(isOver: boolean): void;
  drop(files: OutsideFile[]): void;
}

/** Only a browser takes drops. */
export const onFileDrop: (handlers: DropHandlers) => () => void = () => () => undefined;
