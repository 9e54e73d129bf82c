import { ProjectEditor } from '@sculpt/core/editing/editor';
import type { Direction } from '@sculpt/core/editing/history';
import { reviewResults } from '@sculpt/core/editing/results/refresh';
import { Refusal } from '@sculpt/core/errors/refusal';
import { joinBytes } from '@sculpt/core/formats/project/bytes';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes, writeProject } from '@sculpt/core/formats/project/write-project';
import { finish } from '@sculpt/core/jobs/job';
import { runJob } from '@sculpt/core/jobs/run-job';
import { meshObjects } from '@sculpt/core/project/access';
import type { Project } from '@sculpt/core/project/project';
import { expect } from 'vitest';
import { countingIds } from '../projects';
import { fillRandomBytes, seededRandom } from '../random';
import { fileOf } from '../rich-project';
import { Artist, Skipped, type Actions } from './artist';
import { closedMeshes, digestOf, expectSoundObject, expectValidProject } from './checks';
import { MODELING_ACTIONS } from './modeling-actions';
import { SCENE_ACTIONS } from './scene-actions';
import { watchLikeScreen } from './screen';
import { SURFACE_ACTIONS } from './surface-actions';

export const EDITS = { ...SURFACE_ACTIONS, ...MODELING_ACTIONS, ...SCENE_ACTIONS };

const PIXELS = { width: 4, height: 4, rgba: fillRandomBytes(new Uint8Array(64), seededRandom(1)) };
const readImage = () => PIXELS;
/** The project is closed and opened again before its history would drop a step. */
const LONGEST_HISTORY = 90;

/** These never open a closed mesh, nor a Mirror's seam. */
const KEEP_SOLIDS = ['sculpt', 'subdivide', 'tool', 'moveSelection', 'addMirror', 'addModifier', 'remesh'];

/** Results are made again outside the history. */
const stateOf = (project: Project) => digestOf(project, 'result');
const reopened = (project: Project) => projectFromBytes(projectToBytes(fileOf(project))).project;

/** A project that is open, with every state that its history should lead to. */
class Sitting {
  readonly editor: ProjectEditor;
  readonly states: string[];
  readonly checkScreen: () => void;
  place = 0;
  private readonly opened: Project;
  private readonly files = new Map<string, Uint8Array>();
  private isEditing = true;

  constructor(project: Project, newId: () => string, historyBudget: number) {
    const { files } = this;
    const historyCache = {
      write: async (key: string, bytes: Uint8Array) => void files.set(key, bytes.slice()),
      read: async (key: string) => files.get(key) as Uint8Array,
      remove: async (key: string) => void files.delete(key),
    };
    this.editor = new ProjectEditor(project, { newId, readImage, historyCache, historyBudget });
    this.opened = structuredClone(project);
    this.states = [stateOf(project)];
    this.checkScreen = watchLikeScreen(this.editor);
    this.editor.subscribe(({ kind }) => {
      if (kind === 'step' && this.isEditing)
        this.states.splice(++this.place, Infinity, stateOf(this.editor.project));
    });
  }

  async travel(direction: Direction, steps: number) {
    const room = direction === 'undo' ? this.place : this.states.length - 1 - this.place;
    this.isEditing = false;
    for (let left = Math.min(steps, room); left > 0; left--) {
      await this.editor[direction]();
      this.place += direction === 'undo' ? -1 : 1;
      expect(stateOf(this.editor.project), `${direction} to step ${this.place}`).toBe(
        this.states[this.place],
      );
    }
    this.isEditing = true;
  }

  /** As the app does after each step. */
  async keepResults() {
    const { project } = await runJob(reviewResults(this.editor.project, 'quick'));
    this.isEditing = false;
    this.editor.amend(project);
    this.isEditing = true;
  }

  /** Goes back to the start and returns, and gives the project as its file has it. */
  async close() {
    const { place, editor, opened } = this;
    await this.travel('undo', Infinity);
    expect(editor.nextLabel('undo')).toBe(null);
    expectValidProject(editor.project);
    if (digestOf(opened) === stateOf(opened))
      expect(digestOf(reopened(editor.project)), 'the first file').toBe(digestOf(opened));
    await this.travel('redo', place);
    const project = reopened(editor.project);
    editor.close();
    await new Promise((resolve) => setTimeout(resolve));
    expect(this.files.size, 'cache files left behind').toBe(0);
    return project;
  }
}

/** Starts a save that the next action interrupts. The function returned ends it, and checks the file. */
function startSave(project: Project, yields: number) {
  const digest = digestOf(project);
  const pieces: Uint8Array[] = [];
  const job = writeProject(fileOf(project), (piece) => void pieces.push(piece.slice()));
  for (let left = yields; left > 0; left--) job.next();
  return () => {
    finish(job);
    expect(digestOf(projectFromBytes(joinBytes(pieces)).project), 'the saved file').toBe(digest);
  };
}

/** Checks all that must hold after each of `steps` random actions. An edit leaves `untried` when it changes something. */
export async function runRandomActions(
  start: Project,
  seed: number,
  steps: number,
  mostFaces: number,
  untried = new Set<string>(),
) {
  const newId = countingIds('new');
  const open = (project: Project) => new Sitting(project, newId, seed % 2 === 0 ? 2000 : Infinity);
  let sitting = open(start);
  const artist = new Artist(seed, sitting.editor, mostFaces);
  const reopen = async () => (artist.editor = (sitting = open(await sitting.close())).editor);
  const actions: Actions = {
    ...EDITS,
    undo: [8, (a) => sitting.travel('undo', a.noted(a.pick([1, 1, 1, 2, 5])))],
    redo: [2, (a) => sitting.travel('redo', a.whole(1, 3))],
    undoAndRedo: [
      4,
      (a, far = a.whole(1, 12)) => sitting.travel('undo', far).then(() => sitting.travel('redo', far)),
    ],
    reopen: [1, reopen],
  };
  const names = Object.entries(actions).flatMap(([name, [weight]]) => Array<string>(weight * 2).fill(name));
  const log: string[] = [];
  const checked = new WeakMap<object, string>();

  async function act(name: string) {
    const before = digestOf(artist.project);
    const solids = KEEP_SOLIDS.includes(name) ? closedMeshes(artist.project) : [];
    try {
      await actions[name][1](artist);
      if (digestOf(artist.project) !== before) untried.delete(name);
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof Skipped)) throw error;
      artist.noted(`declined: ${error.message}`);
      expect(digestOf(artist.project), 'a refusal changes nothing').toBe(before);
    }
    const stillSolid = solids.length > 0 ? closedMeshes(artist.project) : [];
    expect(
      solids.filter((id) => !stillSolid.includes(id)),
      'solids that came open',
    ).toEqual([]);
    expect(stateOf(artist.project), 'every change is a step').toBe(sitting.states[sitting.place]);
  }

  function check() {
    const { project } = artist;
    expectValidProject(project);
    sitting.checkScreen();
    for (const object of meshObjects(project)) {
      const digest = digestOf([
        object,
        object.surface.materialIds.map((id) => project.materials.find((m) => m.id === id)),
      ]);
      if (checked.get(object) !== digest) expectSoundObject(project, object, readImage);
      checked.set(object, digest);
    }
  }

  try {
    check();
    for (let step = 0; step < steps; step++) {
      const choices = untried.size > 0 && artist.chance(0.2) ? [...untried] : names;
      const name = step === steps - 1 || sitting.place > LONGEST_HISTORY ? 'reopen' : artist.pick(choices);
      const endSave = startSave(artist.project, artist.whole(1, 12));
      artist.notes = [];
      await act(name).finally(() => log.push(`${step} ${name} ${JSON.stringify(artist.notes)}`));
      endSave();
      if (artist.chance(0.7)) await sitting.keepResults();
      // Checking fills every cache, and some edits should find them empty.
      if (artist.chance(0.8)) check();
      else expectValidProject(artist.project);
    }
  } catch (cause) {
    throw new Error(`Seed ${seed} failed after:\n${log.slice(-6).join('\n')}`, { cause });
  }
  return artist.project;
}
