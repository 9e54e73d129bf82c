import { createSurface, type Surface } from '../layers/surface';
import { IDENTITY_TRANSFORM } from '../math/transform';
import type { Mesh } from '../mesh/mesh';
import { createMaterial } from './material';
import type { MeshObject, NewId, Project } from './project';

export function createProject(id: string, name: string, createdAt: string): Project {
  const timeline = { fps: 30, frameStart: 0, frameEnd: 90, activeCameraId: null } as const;
  return { id, name, createdAt, ...timeline, objects: [], materials: [], images: [], references: [] };
}

export function createMeshObject(id: string, name: string, surface: Surface): MeshObject {
  const transform = IDENTITY_TRANSFORM;
  return { kind: 'mesh', id, name, visible: true, transform, keyframes: [], surface, modifiers: [] };
}

/** Adds `mesh` as the last object, unpainted, with a material of its own. */
export function withMesh(project: Project, name: string, mesh: Mesh, newId: NewId): Project {
  const material = createMaterial(newId(), name);
  const object = createMeshObject(newId(), name, createSurface(mesh, [material.id], newId()));
  return { ...project, objects: [...project.objects, object], materials: [...project.materials, material] };
}
