// Packs triangles with the formats' own encoders. They need WebAssembly, so this runs under Node only.
import { bytesOf } from '@sculpt/core/math/bytes';
import draco3d from 'draco3dgltf';
import { MeshoptEncoder } from 'meshoptimizer/encoder';

import { CUBE_POINTS, CUBE_TRIANGLES, GltfWriter } from './model-files';

const draco = await draco3d.createEncoderModule();
await MeshoptEncoder.ready;

export function dracoModel(
  points: Float32Array = Float32Array.from(CUBE_POINTS),
  indices: Uint32Array = Uint32Array.from(CUBE_TRIANGLES),
) {
  const [builder, mesh, packed] = [new draco.MeshBuilder(), new draco.Mesh(), new draco.DracoInt8Array()];
  const id = builder.AddFloatAttribute(mesh, draco.POSITION, points.length / 3, 3, points);
  builder.AddFacesToMesh(mesh, indices.length / 3, indices);
  const encoder = new draco.ExpertEncoder(mesh);
  encoder.SetAttributeQuantization(id, 14);
  const length = encoder.EncodeToDracoBuffer(false, packed);
  const bytes = Int8Array.from({ length }, (_, at) => packed.GetValue(at));

  const writer = new GltfWriter();
  writer.json.extensionsRequired = ['KHR_draco_mesh_compression'];
  return writer.show({
    attributes: {
      POSITION: writer.add('accessors', { componentType: 5126, count: points.length / 3, type: 'VEC3' }),
    },
    indices: writer.add('accessors', { componentType: 5125, count: indices.length, type: 'SCALAR' }),
    extensions: {
      KHR_draco_mesh_compression: { bufferView: writer.view(bytes), attributes: { POSITION: id } },
    },
  });
}

export function meshoptModel(
  points: Float32Array = Float32Array.from(CUBE_POINTS),
  indices: Uint32Array = Uint32Array.from(CUBE_TRIANGLES),
) {
  const writer = new GltfWriter();
  writer.json.extensionsRequired = ['EXT_meshopt_compression'];
  const accessor = (
    values: ArrayBufferView,
    byteStride: number,
    mode: 'ATTRIBUTES' | 'TRIANGLES',
    layout: object,
  ) => {
    const count = values.byteLength / byteStride;
    const bufferView = writer.view(MeshoptEncoder.encodeGltfBuffer(bytesOf(values), count, byteStride, mode));
    const EXT_meshopt_compression = { ...writer.json.bufferViews[bufferView], count, byteStride, mode };
    writer.json.bufferViews[bufferView] = {
      buffer: 1,
      byteLength: values.byteLength,
      extensions: { EXT_meshopt_compression },
    };
    return writer.add('accessors', { bufferView, count, ...layout });
  };
  return writer.show({
    attributes: { POSITION: accessor(points, 12, 'ATTRIBUTES', { componentType: 5126, type: 'VEC3' }) },
    indices: accessor(indices, 4, 'TRIANGLES', { componentType: 5125, type: 'SCALAR' }),
  });
}
