import { createComposite, type Composite } from '../layers/composite';
import { mixComposites } from '../layers/mix';
import { getById, getMeshObject, replaceById } from '../project/access';
import { compositeOf, presetComposite } from '../project/paint';
import type { ProjectEditor } from './editor';
import { setLayer, type LayerAddress } from './layer-edits';

export interface OpacityDrag {
  show(opacity: number): void;
  finish(opacity: number): void;
}

/**
 * One undo step for a drag of a layer's opacity. While it lasts, the picture is mixed from the one at the start
 * and the one at 0 or 100, which is many times quicker than flattening the layers. `finish` makes it exact.
 */
export function beginOpacityDrag(editor: ProjectEditor, address: LayerAddress): OpacityDrag {
  const preview = editor.preview('Layer opacity');
  const { surface } = getMeshObject(editor.project, address.objectId);
  const start = getById(surface.layers, address.layerId).opacity;
  const startPicture = compositeOf(editor.project, surface, editor.readImage);
  const endPictures = new Map<number, Composite>();

  function pictureAt(opacity: number): Composite {
    const end = opacity < start || start === 100 ? 0 : 100;
    let endPicture = endPictures.get(end);
    if (!endPicture) {
      const layers = replaceById(surface.layers, address.layerId, (layer) => ({ ...layer, opacity: end }));
      endPicture = createComposite(layers, startPicture.backdrop);
      endPictures.set(end, endPicture);
    }
    return mixComposites(startPicture, endPicture, (opacity - start) / (end - start));
  }

  return {
    show(opacity: number): void {
      preview.show((project, newId) => {
        const edited = setLayer(address, { opacity })(project, newId);
        const { layers } = getMeshObject(edited, address.objectId).surface;
        presetComposite(layers, pictureAt(getById(layers, address.layerId).opacity));
        return edited;
      });
    },
    finish(opacity: number): void {
      preview.show(setLayer(address, { opacity }));
      preview.commit();
    },
  };
}
