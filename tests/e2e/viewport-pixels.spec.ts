import type { Page } from '@playwright/test';
import { createLayer } from '@sculpt/core/layers/layer';
import { createSurface } from '@sculpt/core/layers/surface';
import type { Rgba } from '@sculpt/core/math/color';
import { IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import { NO_ATTRIBUTES, uniformFaceStarts } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { createMeshObject, createProject } from '@sculpt/core/project/create';
import { createMaterial, createTexture, type Material } from '@sculpt/core/project/material';
import type { CameraObject, MeshObject, Project } from '@sculpt/core/project/project';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixture';
import { inLayers, layerRow } from './support/painting';
import { button, openBuilt } from './support/projects';
import { colorDistance, glCounts, screenColors, viewportAtRest } from './support/screen';
import { changeView, STAGE } from './support/viewport';

const [ORANGE, GREEN, PURPLE, WHITE] = [
  [250, 120, 20],
  [30, 200, 90],
  [120, 60, 220],
  [255, 255, 255],
];
const NO_PAINT: Rgba = [0, 0, 0, 0];
const textured = (changes = {}): Partial<Material> => ({
  baseColor: [255, 255, 255, 255],
  texture: { ...createTexture('image'), pixelated: true, ...changes },
});

interface Tile {
  material: Partial<Material>;
  base?: Rgba;
  multiply?: Rgba;
  tint?: Rgba;
  facesAway?: boolean;
  /** Its top left, top right, bottom left and bottom right quarters. */
  shows: number[][];
}

const all = (color: number[]) => [color, color, color, color];
const IMAGE = [ORANGE, GREEN, PURPLE, WHITE];
const TILES: Record<string, Tile> = {
  texture: { material: textured(), shows: IMAGE },
  'paint over a texture': { material: textured(), base: [0, 0, 255, 255], shows: all([0, 0, 255]) },
  'half paint over a texture': {
    material: textured(),
    base: [0, 0, 0, 128],
    shows: IMAGE.map((color) => color.map((value) => value / 2)),
  },
  'multiply over a texture': {
    material: textured(),
    multiply: [255, 0, 128, 255],
    shows: IMAGE.map(([red, , blue]) => [red, 0, blue / 2]),
  },
  'moved and repeated texture': {
    material: textured({ offset: [0.5, 0] }),
    shows: [GREEN, ORANGE, WHITE, PURPLE],
  },
  'clamped and mirrored texture': {
    material: textured({ offset: [1, 1], wrapU: 'clamp', wrapV: 'mirror' }),
    shows: [WHITE, WHITE, GREEN, GREEN],
  },
  'cut-out': { material: { ...textured(), alphaCutoff: 0.5 }, shows: [ORANGE, GREEN, PURPLE, STAGE] },
  'back of a coloured face': {
    material: { baseColor: [10, 90, 160, 255] },
    facesAway: true,
    shows: all([10, 90, 160]),
  },
  // 188 is half of full light.
  'tint times colour': {
    material: { baseColor: [188, 255, 0, 255] },
    tint: [255, 188, 255, 255],
    multiply: [255, 128, 255, 255],
    shows: all([188, 94, 0]),
  },
};

/** It shows 100 screen points to the unit, with the origin in the middle of a phone. */
const CAMERA: CameraObject = {
  kind: 'camera',
  id: 'camera',
  name: 'Camera',
  visible: true,
  keyframes: [],
  transform: { ...IDENTITY_TRANSFORM, position: [0, 0, 5] },
  lens: { kind: 'orthographic', height: 8.44 },
};
const onScreen = (x: number, y: number) => ({ x: 195 + x * 100, y: 422 - y * 100 });
const topLeftOf = (tile: number) => [(tile % 3) * 1.1 - 1.8, 2.4 - Math.floor(tile / 3) * 1.1];

function scene(objects: MeshObject[], materials: Material[]): Project {
  const project = createProject('scene', 'Scene', '2027-01-01T00:00:00.000Z');
  return { ...project, objects: [...objects, CAMERA], materials, activeCameraId: CAMERA.id };
}

/** One mesh of unit squares, each with a material of its own. */
function tileBoard(): Project {
  const tiles = Object.values(TILES);
  const square = [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
  ];
  const perCorner = (valuesOf: (tile: Tile, index: number, uv: number[]) => readonly number[]) =>
    tiles.flatMap((tile, index) =>
      (tile.facesAway ? [...square].reverse() : square).flatMap((uv) => valuesOf(tile, index, uv)),
    );
  const mesh = {
    ...NO_ATTRIBUTES,
    positions: Float32Array.from(
      perCorner((_, index, [u, v]) => [topLeftOf(index)[0] + u, topLeftOf(index)[1] - v, 0]),
    ),
    faceStarts: uniformFaceStarts(tiles.length, 4),
    corners: Uint32Array.from(Array(tiles.length * 4).keys()),
    uvs: Float32Array.from(perCorner((_, __, uv) => uv)),
    tints: Uint8Array.from(perCorner(({ tint }) => tint ?? [255, 255, 255, 255])),
    slots: Uint16Array.from(tiles.keys()),
  };
  const materials = tiles.map(({ material }, index) => ({
    ...createMaterial(`material-${index}`, 'Tile'),
    ...material,
  }));
  const surface = createSurface(
    mesh,
    materials.map(({ id }) => id),
    'base',
    Uint8Array.from(perCorner(({ base }) => base ?? NO_PAINT)),
  );
  const shade = createLayer(
    'shade',
    'Shade',
    Uint8Array.from(perCorner(({ multiply }) => multiply ?? NO_PAINT)),
  );
  const board = createMeshObject('board', 'Board', {
    ...surface,
    layers: [...surface.layers, { ...shade, blend: 'multiply' }],
  });
  const png = new PNG({ width: 2, height: 2 });
  png.data.set(IMAGE.flatMap((color) => [...color, color === WHITE ? 100 : 255]));
  const image = {
    id: 'image',
    role: 'texture',
    mimeType: 'image/png',
    bytes: PNG.sync.write(png),
    width: 2,
    height: 2,
  } as const;
  return { ...scene([board], materials), images: [image] };
}

async function lookUnlit(page: Page, project: Project, mode = 'Paint') {
  await openBuilt(page, project);
  await page.getByRole('radio', { name: mode, exact: true }).tap();
  await changeView(page, 'Unlit', 'Look through camera');
}

async function expectTiles(page: Page) {
  const colorAt = await screenColors(page);
  Object.entries(TILES).forEach(([name, { shows }], tile) => {
    const [left, top] = topLeftOf(tile);
    shows.forEach((wanted, quarter) => {
      const seen = colorAt(onScreen(left + 0.25 + (quarter % 2) / 2, top - 0.25 - (quarter >> 1) / 2));
      expect
        .soft(colorDistance(seen, wanted), `${name}: ${seen} should be ${wanted}`)
        .toBeLessThanOrEqual(1.5);
    });
  });
}

test('textures, materials and tints show exactly under the paint', async ({ page }) => {
  await lookUnlit(page, tileBoard());
  await expectTiles(page);
});

test('a merge keeps the pixels of a textured model, and asks before it would lose detail', async ({
  page,
}) => {
  await lookUnlit(page, tileBoard());
  const pixels = async () => {
    await changeView(page);
    const colorAt = await screenColors(page);
    const corners = Object.keys(TILES).map((_, tile) => topLeftOf(tile));
    return corners.flatMap(([left, top]) =>
      [0.25, 0.75].flatMap((step) => colorAt(onScreen(left + step, top - step))),
    );
  };
  await inLayers(page, async () => {
    await page.getByRole('textbox', { name: 'Opacity' }).fill('60');
    await button(page, 'Duplicate layer').tap();
  });
  const before = await pixels();

  await inLayers(page, async () => {
    await button(page, 'Merge Down').tap();
    await expect(layerRow(page, 'Shade copy')).toHaveCount(0);
    await button(page, 'Merge Down').tap();
    await expect(page.getByText('Merge and lose texture detail?')).toBeVisible();
    await button(page, 'Cancel').tap();
    await expect(layerRow(page, 'Shade')).toBeVisible();
  });
  expect(colorDistance(await pixels(), before)).toBeLessThanOrEqual(1);
});

test('the scene is drawn again after its GL context is lost and made anew', async ({ page }) => {
  await lookUnlit(page, tileBoard());
  const before = await glCounts(page);
  await page.locator('canvas').evaluate(async (canvas: HTMLCanvasElement) => {
    const surface = canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!;
    const event = (name: string) =>
      new Promise((resolve) => canvas.addEventListener(name, () => setTimeout(resolve)));
    await Promise.all([event('webglcontextlost'), surface.loseContext()]);
    await Promise.all([event('webglcontextrestored'), surface.restoreContext()]);
  });
  expect((await viewportAtRest(page)).uploadedBytes).toBeGreaterThan(before.uploadedBytes);
  await expectTiles(page);
});

test('a crowd of small objects keeps each one’s colour, in few draw calls', async ({ page }) => {
  const places = Array.from({ length: 600 }, (_, index) => [
    (index % 20) * 0.15 - 1.7,
    2.6 - Math.floor(index / 20) * 0.15,
  ]);
  const materials = places.map((_, index): Material => ({
    ...createMaterial(`material-${index}`, 'Cube'),
    baseColor: [index % 256, 40, index >> 2, 255],
  }));
  const cubes = places.map(([x, y], index): MeshObject => ({
    ...createMeshObject(
      `cube-${index}`,
      'Cube',
      createSurface(createShape('cube'), [materials[index].id], `base-${index}`),
    ),
    transform: { ...IDENTITY_TRANSFORM, position: [x, y, 0], scale: [0.06, 0.06, 0.06] },
  }));
  await lookUnlit(page, scene(cubes, materials), 'Object');
  const colorAt = await screenColors(page);
  expect(places.map(([x, y]) => colorAt(onScreen(x, y)))).toEqual(
    materials.map(({ baseColor }) => baseColor.slice(0, 3)),
  );

  const before = await glCounts(page);
  await page.keyboard.press('f');
  const after = await viewportAtRest(page);
  expect((after.drawCalls - before.drawCalls) / (after.frames - before.frames)).toBeLessThan(60);
  expect(after.uploadedBytes).toBe(before.uploadedBytes);
});
