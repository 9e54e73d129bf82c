import { notAllowed } from '../../errors/refusal';
import type { Job } from '../../jobs/job';
import { convert } from '../selection/selection';
import { planBevel } from './bevel/bevel';
import { planExtrude } from './extrude';
import { planBorderExtrude, selectedBorders } from './extrude-border';
import { planInset } from './inset';
import { planLoopCut } from './loop-cut';
import type { ToolInput, ToolPlan } from './plan';
import { planSubdivideFaces } from './subdivide-faces';

export type ToolId = 'extrude' | 'inset' | 'bevel' | 'loopCut' | 'subdivide';

export interface Tool {
  readonly name: string;
  /** What to do when nothing suitable is selected. */
  readonly hint: string;
  readonly amount: { readonly name: string; readonly canBeNegative: boolean } | null;
  /** A whole number from 1. With `repeats`, it is how many times the tool runs on its own result. */
  readonly count: { readonly name: string; readonly most: number; readonly repeats?: true } | null;
  readonly plan: (input: ToolInput) => Job<ToolPlan>;
}

export const TOOLS: Readonly<Record<ToolId, Tool>> = {
  extrude: {
    name: 'Extrude',
    hint: 'Select faces or border edges to extrude.',
    amount: { name: 'Distance', canBeNegative: true },
    count: null,
    plan: (input) => (meansBorders(input) ? planBorderExtrude(input) : planExtrude(input)),
  },
  inset: {
    name: 'Inset',
    hint: 'Select some of the faces to inset.',
    amount: { name: 'Amount', canBeNegative: false },
    count: null,
    plan: planInset,
  },
  bevel: {
    name: 'Bevel',
    hint: 'Select edges between faces to bevel.',
    amount: { name: 'Amount', canBeNegative: false },
    count: { name: 'Segments', most: 10 },
    plan: planBevel,
  },
  loopCut: {
    name: 'Loop cut',
    hint: 'Select an edge to cut across.',
    amount: null,
    count: { name: 'Cuts', most: 20 },
    plan: planLoopCut,
  },
  subdivide: {
    name: 'Subdivide faces',
    hint: 'Select faces to subdivide.',
    amount: null,
    count: { name: 'Levels', most: 4, repeats: true },
    plan: planSubdivideFaces,
  },
};

/** Refuses with the tool's hint when the selection gives it nothing to do. */
export function* planTool(id: ToolId, input: ToolInput): Job<ToolPlan> {
  const plan = yield* TOOLS[id].plan(input);
  if (plan.growth(1) === 0) throw notAllowed(TOOLS[id].hint);
  return plan;
}

/** The border of a single face also encloses that face, so the kind of the selection has to decide. */
function meansBorders(input: ToolInput): boolean {
  const { links, selection } = input;
  if (selection.kind === 'face') return false;
  if (selection.kind === 'edge' && selectedBorders(input).length === selection.members.length) return true;
  return convert(links.mesh, selection, 'face').members.length === 0;
}
