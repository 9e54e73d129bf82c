import { clamp } from '@sculpt/core/math/vector';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { findById, meshObjects } from '@sculpt/core/project/access';
import type { MeshObject, Project, SceneObject } from '@sculpt/core/project/project';
import { create } from 'zustand';

import { getProject, useOpenProject, useProject } from './open-project';

export type Mode = 'object' | 'edit' | 'sculpt' | 'paint' | 'animate';

export interface Workspace {
  mode: Mode;
  /** Always an object of the open project. Edit, Sculpt and Paint have a mesh here, if the project has one. */
  selectedId: string | null;
  /** Changes on every frame of playback: select it only in the small parts that show it. */
  frame: number;
}

/** A lone mesh with this many vertices opens in Sculpt. */
const SCULPTABLE_VERTICES = 1500;

export const useWorkspace = create<Workspace>(() => ({ mode: 'object', selectedId: null, frame: 0 }));

export const isBrushMode = (mode: Mode): boolean => mode === 'sculpt' || mode === 'paint';
export const needsMesh = (mode: Mode): boolean => mode === 'edit' || isBrushMode(mode);

export function setMode(mode: Mode): void {
  change({ mode });
}

export function selectObject(selectedId: string | null): void {
  change({ selectedId });
}

export function setFrame(frame: number): void {
  useWorkspace.setState({ frame });
}

export function useSelectedObject(): SceneObject | null {
  const id = useWorkspace((state) => state.selectedId);
  return useProject((project) => findById(project.objects, id) ?? null);
}

export function useSelectedMesh(): MeshObject | null {
  return asMesh(useSelectedObject());
}

export function getSelectedObject(): SceneObject | null {
  return findById(getProject().objects, useWorkspace.getState().selectedId) ?? null;
}

export function getSelectedMesh(): MeshObject | null {
  return asMesh(getSelectedObject());
}

function asMesh(object: SceneObject | null): MeshObject | null {
  return object?.kind === 'mesh' ? object : null;
}

function change(wish: Partial<Workspace>): void {
  const now = useWorkspace.getState();
  const { mode, selectedId } = { ...now, ...wish };
  if (mode === now.mode && selectedId === now.selectedId) return;
  useOpenProject.getState().editor?.settle();
  useWorkspace.setState({ mode, selectedId: validSelection(getProject(), mode, selectedId) });
}

function validSelection(project: Project, mode: Mode, id: string | null): string | null {
  const object = findById(project.objects, id);
  if (!needsMesh(mode) || object?.kind === 'mesh') return object?.id ?? null;
  const meshes = meshObjects(project);
  return (meshes.find((mesh) => mesh.visible) ?? meshes[0])?.id ?? null;
}

function openingWorkspace(project: Project): Workspace {
  const meshes = meshObjects(project);
  const lone = meshes.length === 1 ? meshes[0] : null;
  const isAnimated = project.objects.some(({ keyframes }) => keyframes.length > 0);
  const isSculpture = lone && vertexCount(lone.surface.mesh) >= SCULPTABLE_VERTICES;
  return {
    mode: isAnimated ? 'animate' : isSculpture ? 'sculpt' : 'object',
    selectedId: lone?.id ?? project.objects.find(({ keyframes }) => keyframes.length > 0)?.id ?? null,
    frame: project.frameStart,
  };
}

useOpenProject.subscribe(({ editor, project }, before) => {
  if (!editor) return;
  if (editor !== before.editor) return useWorkspace.setState(openingWorkspace(project));
  if (project === before.project) return;
  const { mode, selectedId, frame } = useWorkspace.getState();
  useWorkspace.setState({
    selectedId: validSelection(project, mode, selectedId),
    frame: clamp(frame, project.frameStart, project.frameEnd),
  });
});
