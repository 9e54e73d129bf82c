import { times, type Dab, type Tool } from '../../brush/dab';
import { Path, type Sample } from '../../brush/path';
import type { BrushSettings } from '../../brush/settings';
import { invert, transformDirection, transformPoint, type Matrix } from '../../math/transform';
import { dot, type Vec3 } from '../../math/vector';
import { worldPerPoint } from '../../math/view';
import type { Tree } from '../../spatial/tree';
import type { ProjectEditor, VertexDraft } from '../editor';
import { aimAt, dabAt, hitAt, pressed, ringsOf, symmetryOf, type Aim, type Ring, type Scene } from './aim';
import { planStroke, type Plan } from './tools';

/** The distance between dabs, in radii. */
const SPACING = 0.15;
/** In screen points. */
const SHORTEST_STEP = 0.25;
/** A slanted surface is foreshortened, so dabs come closer on screen: by at most this factor. */
const STEEPEST = 0.3;

/**
 * Starts a stroke on an object. Null when the sample is off the model, and a `Refusal` is thrown when the stroke
 * is not allowed. Nothing changes until `advance` or `finish`.
 */
export function beginStroke(
  editor: ProjectEditor,
  scene: Scene,
  settings: BrushSettings,
  first: Sample,
): Stroke | null {
  editor.settle();
  const aim = aimAt(editor.project, scene);
  const hit = hitAt(aim, first.point);
  if (!hit) return null;
  const plan = planStroke(editor, aim, scene.frame, settings);
  return new Stroke(editor, aim, plan, settings, first, dabAt(aim, hit, pressed(settings, first)));
}

/** One stroke, which becomes one undo step. Once it has ended, its methods do nothing. */
export class Stroke {
  private readonly aim: Aim;
  private readonly tree: Tree;
  private readonly settings: BrushSettings;
  private readonly draft: VertexDraft;
  private readonly tool: Tool;
  private readonly path: Path;
  private readonly first: Sample;
  private latest: Dab | null;
  /** The sample that Grab last followed. */
  private followed: Sample;

  constructor(editor: ProjectEditor, aim: Aim, plan: Plan, settings: BrushSettings, first: Sample, dab: Dab) {
    this.aim = aim;
    this.tree = plan.tree;
    this.settings = settings;
    this.draft = editor.editVertices(plan.label, plan.target, () => this.wrapUp());
    const { mesh } = aim.object.surface;
    const symmetry = symmetryOf(aim, settings);
    this.tool = plan.createTool({ mesh, stretch: aim.stretch, symmetry, preserve: this.draft.preserve });
    this.path = new Path(first);
    this.first = this.followed = first;
    this.latest = dab;
  }

  /** False once it has ended, which another edit or an undo may also bring about. */
  get isOpen(): boolean {
    return this.draft.isOpen;
  }

  /** At the latest dab: the brush's own ring first, then its twins'. There are none off the model. */
  get rings(): Ring[] {
    return this.latest ? ringsOf(this.aim, this.settings, this.latest) : [];
  }

  /** Queues a pointer sample. */
  extend(sample: Sample): void {
    this.path.extend(sample);
  }

  /**
   * Makes queued dabs, at least one, until `shouldStop` says so, and announces what they changed once.
   * Returns whether more are queued. The result does not depend on where it stops.
   */
  advance(shouldStop: () => boolean = () => false): boolean {
    if (!this.isOpen) return false;
    if (this.settings.brush === 'grab') this.follow();
    else
      for (let sample = this.path.position(); sample; sample = shouldStop() ? null : this.path.position())
        this.dab(sample);
    const ranges = this.tool.flush();
    if (ranges.length > 0) this.draft.announce(ranges);
    return this.settings.brush !== 'grab' && this.path.position() !== null;
  }

  /** Makes whatever dabs are still queued, and enters the undo step. */
  finish(): void {
    this.wrapUp();
    this.draft.commit();
  }

  /** Takes the stroke back, leaving redo as it was. */
  cancel(): void {
    this.draft.cancel();
  }

  private wrapUp(): void {
    if (!this.isOpen) return;
    this.advance();
    // Paint dries at the first flush that follows no dab.
    this.advance();
    this.tool.end();
  }

  private dab(sample: Sample): void {
    const { aim } = this;
    const size = pressed(this.settings, sample);
    const hit = hitAt(aim, sample.point, this.tree);
    const dab = (this.latest = hit && dabAt(aim, hit, size));
    if (dab && dab.strength > 0) this.tool.dab(dab);
    const slant = hit && dab ? -dot(dab.normal, times(hit.direction, aim.stretch)) : 1;
    this.path.step(Math.max(SHORTEST_STEP, SPACING * size.radius * Math.max(STEEPEST, slant)));
  }

  /** Grab keeps what it took under the pointer, so only the newest sample counts. */
  private follow(): void {
    const { latest, first } = this;
    const { last } = this.path;
    if (!latest || last === this.followed) return;
    const { view, copies } = this.aim;
    const { toWorld, toLocal } = copies[latest.copy];
    const unit = worldPerPoint(view, transformPoint(toWorld, latest.center));
    const onScreen: Vec3 = [
      (last.point[0] - first.point[0]) * unit,
      (first.point[1] - last.point[1]) * unit,
      0,
    ];
    const drag = transformDirection(
      toLocal,
      transformDirection(invert(view.worldToCamera) as Matrix, onScreen),
    );
    this.followed = last;
    this.latest = { ...latest, drag };
    this.tool.dab(this.latest);
  }
}
