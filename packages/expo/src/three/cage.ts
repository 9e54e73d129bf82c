import { mergeRanges } from '@sculpt/core/draw/ranges';
import {
  IDENTITY_TRANSFORM,
  matrixOf,
  multiply,
  transformDirection,
  transformPoint,
} from '@sculpt/core/math/transform';
import { clamp, length, lerp, vectorAt } from '@sculpt/core/math/vector';
import { worldPerPoint } from '@sculpt/core/math/view';
import { edgesOf } from '@sculpt/core/mesh/edges';
import type { MeshGeometry, VertexRanges } from '@sculpt/core/mesh/mesh';
import { triangleVertices } from '@sculpt/core/mesh/triangulate';
import {
  highlightedEdges,
  highlightedTriangles,
  typicalEdgeLength,
} from '@sculpt/core/modeling/selection/highlight';
import type { Sight } from '@sculpt/core/modeling/selection/picking';
import type { Selection } from '@sculpt/core/modeling/selection/selection';
import { meshBounds } from '@sculpt/core/spatial/tree';
import { BufferAttribute, DynamicDrawUsage, Group } from 'three';

import { Marks } from './cage-marks';
import { type CageUniforms, Ink, occluderMaterial } from './cage-materials';

/** A cage of up to this many edges is simple enough for its far side to show through. */
const SEE_THROUGH_EDGES = 120;
const TINT_OPACITY = 0.5;

interface Shown {
  mesh: MeshGeometry;
  readonly position: BufferAttribute;
  readonly wire: Marks;
  selected: { readonly selection: Selection; readonly marks: Marks } | null;
}

/**
 * The source mesh's edges and vertices, with the selection, for the layer over the model. Only its own faces hide
 * it, so all that a tap can reach shows, whatever the modifiers make of the surface.
 */
export class Cage {
  readonly group = new Group();
  private readonly shared: CageUniforms = {
    anchor: { value: [0, 0, 0] },
    screen: { value: [1, 1] },
    pixelRatio: { value: 1 },
  };
  private readonly occluder = occluderMaterial(this.shared);
  private readonly inks = {
    edge: new Ink(this.shared, false),
    dot: new Ink(this.shared, false),
    selectedFace: new Ink(this.shared, true),
    selectedEdge: new Ink(this.shared, true),
    underlay: new Ink(this.shared, false),
    selectedDot: new Ink(this.shared, true),
  };
  private shown: Shown | null = null;
  private moved: number[] = [];

  constructor() {
    this.group.matrixAutoUpdate = false;
    this.inks.selectedFace.fade(TINT_OPACITY);
  }

  /** These vertices were written in place. */
  noteMove(ranges: VertexRanges): void {
    this.moved = this.moved.concat(ranges);
  }

  /** Without a selection it shows the edges alone. */
  show(sight: Sight, selection: Selection | null): void {
    const { mesh } = sight;
    if (this.shown?.mesh.corners !== mesh.corners) this.hide();
    const shown = (this.shown ??= this.build(mesh));
    if (shown.mesh.positions !== mesh.positions) this.moved = [0, shown.position.count];
    shown.mesh = mesh;
    if (this.moved.length > 0) this.follow(shown);
    if (shown.selected?.selection !== selection) {
      shown.selected?.marks.dispose({ keepsPositions: true });
      shown.selected = selection && { selection, marks: this.mark(shown, selection) };
    }
    this.place(sight);
  }

  hide(): void {
    this.shown?.selected?.marks.dispose({ keepsPositions: true });
    this.shown?.wire.dispose({ keepsPositions: false });
    this.shown = null;
    this.moved = [];
  }

  dispose(): void {
    this.hide();
    for (const ink of Object.values(this.inks)) ink.dispose();
    this.occluder.dispose();
  }

  private build(mesh: MeshGeometry): Shown {
    const { shared } = this;
    const position = new BufferAttribute(mesh.positions, 3).setUsage(DynamicDrawUsage);
    const wire = new Marks(position, -2);
    wire.addFaces(triangleVertices(mesh), this.occluder).onBeforeRender = (renderer) => {
      shared.pixelRatio.value = (renderer.getRenderTarget()?.height ?? 0) / shared.screen.value[1];
    };
    wire.addEdges(edgesOf(mesh).ends, this.inks.edge, isSeeThrough(mesh));
    this.group.add(wire.group);
    return { mesh, position, wire, selected: null };
  }

  private mark({ mesh, position }: Shown, selection: Selection): Marks {
    const { inks } = this;
    const marks = new Marks(position, -1);
    if (selection.members.length > 0) {
      marks.addFaces(highlightedTriangles(mesh, selection), inks.selectedFace.material('fill', false));
      marks.addEdges(highlightedEdges(mesh, selection), inks.selectedEdge, true, inks.underlay);
    }
    if (selection.kind === 'vertex') {
      marks.addDots(null, inks.dot, isSeeThrough(mesh));
      marks.addDots(selection.members, inks.selectedDot, true);
    }
    this.group.add(marks.group);
    return marks;
  }

  private follow({ mesh, position, wire, selected }: Shown): void {
    const ranges = mergeRanges(this.moved);
    position.array = mesh.positions;
    for (let i = 0; i < ranges.length; i += 2)
      position.addUpdateRange(ranges[i] * 3, (ranges[i + 1] - ranges[i]) * 3);
    position.needsUpdate = true;
    wire.follow();
    selected?.marks.follow();
    this.moved = [];
  }

  /** Marks get finer as the edges get shorter on screen, so that a dense mesh does not turn black. */
  private place({ mesh, toWorld, view }: Sight): void {
    // Drawn around one of its own vertices, a mesh far from its origin does not jitter.
    const anchor = vectorAt(mesh.positions, 0);
    this.shared.anchor.value = anchor;
    this.shared.screen.value = [view.width, view.height];
    this.group.matrix.fromArray(multiply(toWorld, matrixOf({ ...IDENTITY_TRANSFORM, position: anchor })));
    this.group.matrixWorldNeedsUpdate = true;

    const { min, max } = meshBounds(mesh);
    const scale = length(transformDirection(toWorld, [1, 1, 1])) / Math.sqrt(3);
    const point = Math.abs(worldPerPoint(view, transformPoint(toWorld, lerp(min, max, 0.5))));
    const spacing = (typicalEdgeLength(mesh) * scale) / point || 0;
    const { edge, dot, selectedEdge, underlay, selectedDot } = this.inks;
    edge.size.value = clamp(spacing / 20, 1, 1.75);
    edge.fade(clamp(spacing / 24, 0.2, 0.85));
    dot.size.value = clamp(spacing / 3, 1, 11);
    dot.fade(clamp(spacing / 6 - 1, 0, 1));
    selectedEdge.size.value = clamp(spacing / 10, 2.25, 3.25);
    underlay.size.value = selectedEdge.size.value + 2;
    selectedDot.size.value = clamp(spacing / 1.5, 6, 15);
  }
}

function isSeeThrough(mesh: MeshGeometry): boolean {
  return edgesOf(mesh).count <= SEE_THROUGH_EDGES;
}
