import { faceAreaVector } from '@sculpt/core/mesh/face-measures';
import { faceCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { expectSolid, expectSoundMesh, facesOf, pointsOf } from '../../support/mesh-checks';
import { cubeLines, cubeObj } from '../../support/model-files';
import { colorAt, hardCorners, imported, refusalOf, worldBox, worldPoints } from './support';

const TRIANGLE = 'v 0 0 0\nv 1 0 0\nv 0 1 0\n';
const SQUARE = `${TRIANGLE}v 1 1 0\n`;
const moved =
  (by: number) =>
  ([x, y, z]: number[]) => [x + by, y, z];
const names = async (file: string) => (await imported(file)).objects.map(({ name }) => name);

function sphereObj(place: (point: number[], vertex: number) => number[]) {
  const mesh = quadSphere(24);
  const vertices = pointsOf(mesh).map((point, vertex) => `v ${place([...point], vertex).join(' ')}`);
  return [
    ...vertices,
    ...facesOf(mesh).map((face) => `f ${face.map((vertex) => vertex + 1).join(' ')}`),
  ].join('\n');
}

describe('OBJ text', () => {
  const clean = `o Würfel 1\n${cubeObj((point) => point.map((value) => (value * 1.5 - 0.25).toFixed(2)))}`;

  it.each<[string, (text: string) => string]>([
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['no last line break', (text) => text.trimEnd()],
    ['zeros after the end', (text) => `${text}\0\0\0`],
    ['tabs and indents', (text) => text.replace(/^[vf].*/gm, (line) => `  ${line.replaceAll(' ', ' \t')}\t`)],
    ['no-break spaces', (text) => text.replace(/^[vf].*/gm, (line) => line.replaceAll(' ', '\u00a0'))],
    ['wrapped lines', (text) => text.replace(/^[vf].*/gm, (line) => line.replaceAll(' ', ' \\\r\n'))],
    ['comments', (text) => text.replace(/^[vf].*/gm, '# f 1 2 C:\\models\\\n$&# note\n')],
    ['decimal commas', (text) => text.replaceAll('.', ',')],
    ['commas between numbers', (text) => text.replace(/(\.\d+) /g, '$1, ')],
    [
      'exponents',
      (text) => text.replace(/-?\d\.\d+/g, (number) => Number(number).toExponential(3).toUpperCase()),
    ],
    ['plus signs and bare points', (text) => text.replaceAll('-0.', '-.').replaceAll(' 1.', ' +1.')],
    ['a weight after each position', (text) => text.replace(/^v .*/gm, '$& 0.5')],
    ['unknown statements', (text) => `${text}vw 1 2\nvp 0.5\nlod 3\n`],
  ])('reads the same with %s', async (_, resave) => {
    expect((await imported(resave(clean))).project).toEqual((await imported(clean)).project);
  });

  it('reads any number to float32 precision', async () => {
    const spelling = fc.constantFrom(
      String,
      (n: number) => n.toExponential(12),
      (n: number) => n.toPrecision(25),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.float({ min: -(2 ** 90), max: 2 ** 90, noNaN: true }),
        spelling,
        async (value, spell) => {
          const { mesh } = await imported(`v 0 0 ${spell(value)}\nv 1 0 0\nv 0 1 0\nf 1 2 3`);
          expect(mesh.positions[mesh.corners[0] * 3 + 2]).toBe(value + 0);
        },
      ),
      { seed: 3 },
    );
  });

  it('reads a face that is longer than a slice of the file, wrapped or not', async () => {
    const sides = Array.from({ length: 20_000 }, (_, side) => side);
    const rim = sides.map((side) => `v ${Math.cos(side / 3200)} ${Math.sin(side / 3200)} 0\n`).join('');
    for (const gap of [' ', ' \\\r\n']) {
      const { mesh } = await imported(`${rim}f ${sides.map((side) => side + 1).join(gap)}\n`);
      expect([faceCount(mesh), new Set(mesh.corners).size]).toEqual([1, 20_000]);
    }
  });
});

describe('OBJ geometry', () => {
  it('keeps polygons, and welds the points that coincide', async () => {
    const { vertices, faces } = cubeLines();
    const { mesh } = await imported(faces.flatMap((face) => [...vertices, face]).join('\n'));
    expect([vertexCount(mesh), faceCount(mesh)]).toEqual([8, 6]);
    expectSolid(mesh);
  });

  it('drops repeated corners, collapsed faces and unused vertices, and keeps the UVs of the rest', async () => {
    const { mesh } = await imported(
      `${TRIANGLE}v 1 0 -0\nv 9 9 9\nvt 0.25 0\nvt 1 0.25\nf 1 5 5\nf 1/1 2/2 4/2 3/1`,
    );
    expect([vertexCount(mesh), faceCount(mesh)]).toEqual([3, 1]);
    expect([...(mesh.uvs ?? [])]).toEqual([0.25, 1, 1, 0.75, 0.25, 1]);
  });

  it('cuts a polygon with a hole into triangles around the hole', async () => {
    const ring = ['0 0', '3 0', '3 3', '0 3', '1 1', '1 2', '2 2', '2 1']
      .map((point) => `v ${point} 0\n`)
      .join('');
    const { mesh } = await imported(`${ring}f 1 2 3 4 1 5 6 7 8 5`);
    expectSoundMesh(mesh);
    expect(facesOf(mesh).reduce((area, _, face) => area + faceAreaVector(mesh, face)[2] / 2, 0)).toBe(8);
  });

  it('takes every form of corner, and faces that come before their vertices', async () => {
    const { mesh, leftOut } = await imported(
      `f 1/1/1 2//1 3/1\n${SQUARE}vt 0.5 0.5\nvn 0 0 1\nf -3/-1/-1 -1// -2`,
    );
    expect([faceCount(mesh), leftOut]).toEqual([2, null]);
    expect([...(mesh.uvs ?? [])]).toEqual([0.5, 0.5, 0, 0, 0.5, 0.5, 0.5, 0.5, 0, 0, 0, 0]);
  });

  it('keeps the millimetres of a model at map coordinates', async () => {
    const { objects } = await imported(
      cubeObj(([x, y, z]) => [612_000 + x / 500, 4_900_000 + y / 500, z / 500]),
    );
    expect(worldBox(objects)).toEqual([612_000, 4_900_000, 0, 612_000.002, 4_900_000.002, 0.002]);
    expect(objects[0].transform.position[2]).toBe(0);
  });

  it('leaves a tiny model whole and where it is', async () => {
    const { objects } = await imported(cubeObj((point) => point.map((value) => value * 2 ** -40)));
    expect(new Set(worldPoints(objects[0]).flat())).toEqual(new Set([0, 2 ** -40]));
    expectSolid(objects[0].surface.mesh);
  });
});

describe('OBJ objects and materials', () => {
  it('makes an object of each o, whatever its groups', async () => {
    const file = `${cubeObj()}o 頭 #1\ng a\n${cubeObj()}g b\n${cubeObj(moved(3))}o empty\no Tail\n${cubeObj()}`;
    expect(await names(file)).toEqual(['model', '頭 #1', 'Tail']);
  });

  it('makes an object of each group, but never cuts a surface', async () => {
    expect(await names(`g a\n${cubeObj()}g b\n${cubeObj(moved(1))}g a\n${cubeObj(moved(5))}`)).toEqual([
      'a',
      'b',
    ]);
    expect(await names(`${SQUARE}g a\nf 1 2 3\ng b\nf 2 4 3\ng c\n${cubeObj(moved(5))}`)).toEqual(['a', 'c']);
    const { vertices, faces } = cubeLines();
    const patches = await imported(
      faces.flatMap((face, side) => [`g side ${side}`, ...vertices, face]).join('\n'),
    );
    expect(patches.objects.map(({ name }) => name)).toEqual(['model']);
    expectSolid(patches.mesh);
  });

  it('gives each usemtl a slot, and says that the MTL was left out', async () => {
    const file = `mtllib a.mtl\n${SQUARE}usemtl Skin\nf 1 2 3\nusemtl Old gold\nf 2 4 3\nusemtl Skin\nf 1 2 4\nl 1 2\nf 1 2\n`;
    const { project, mesh, leftOut } = await imported(file);
    expect(project.materials.map(({ name }) => name)).toEqual(['Skin', 'Old gold']);
    expect([...(mesh.slots ?? [])]).toEqual([0, 1, 0]);
    expect(leftOut).toBe('Left out: points and lines; colors and textures in the separate MTL file.');
  });

  it("restores an SDS file's levels on the objects that have them", async () => {
    const { project, objects } = await imported(
      `o A\n# subdivision-surface levels=3\n${cubeObj()}o B\n${cubeObj()}`,
      'Cage.sds.obj',
    );
    expect(project.name).toBe('Cage');
    expect(objects.map(({ modifiers }) => modifiers)).toMatchObject([
      [{ type: 'subsurf', levels: 3, enabled: true }],
      [],
    ]);
  });
});

describe('OBJ colours', () => {
  const triangle = (a: string, b: string) => `v 0 0 0 ${a}\nv 1 0 0 ${b}\nv 0 1 0\nf 1 2 3\n`;

  it.each([
    ['fractions', triangle('1.02 0.5 0', '0 0 1'), [255, 128, 0]],
    ['fractions with alpha', triangle('1 0.2 0 0.5', '0 0 1 1'), [255, 51, 0]],
    ['bytes', triangle('1 1 0', '0 0 200'), [1, 1, 0]],
    ['polypaint', `${triangle('', '')}#MRGB 00Ff8001\n#MRGB ff000000ff000000`, [255, 128, 1]],
    [
      'polypaint on a later part',
      `v 5 5 5\nv 6 5 5\nv 5 6 5\nf 1 2 3\n${TRIANGLE}#MRGB ff102030ff000000ff000000\nf 4 5 6`,
      [16, 32, 48],
    ],
  ])('puts %s in Base', async (_, file, color) => {
    const { project, mesh } = await imported(file);
    expect([colorAt(project, [0, 0, 0]), mesh.tints]).toEqual([color, null]);
  });

  it('keeps flat colours crisp as tints', async () => {
    const face = (color: string, first: string) =>
      [first, '1 0 0', '0 1 0'].map((at) => `v ${at} ${color}\n`).join('');
    const { project, surface, mesh } = await imported(
      `${face('1 0 0', '0 0 0')}${face('0 0 1', '1 1 0')}f 1 2 3\nf 4 6 5`,
    );
    const [red, blue] = [
      [255, 0, 0, 255],
      [0, 0, 255, 255],
    ];
    expect([...(mesh.tints ?? [])]).toEqual([red, red, red, blue, blue, blue].flat());
    expect(surface.layers[0].colors.every((byte) => byte === 0)).toBe(true);
    expect(colorAt(project, [1, 1, 0])).toEqual([0, 0, 255]);
  });
});

describe('OBJ shading', () => {
  const { vertices, faces } = cubeLines();
  const cube = (face: (line: string, side: number) => string, more = '') =>
    [...vertices, more, ...faces.map(face)].join('\n');
  const withNormal = (line: string, normal: number) => line.replace(/-\d/g, `$&//${normal}`);

  it.each([
    ['no normals', cube((line) => line), 24],
    ['one smoothing group', cube((line) => line, 's 1'), 0],
    ['smoothing off', cube((line) => line, 's off'), 24],
    ['a side in a group of its own', cube((line, side) => `s ${side === 0 ? 2 : 1}\n${line}`), 8],
    [
      'smooth normals',
      cube(
        (line) => line.replace(/-\d/g, '$&//$&'),
        `s off\n${vertices.join('\n').replaceAll('v ', 'vn ').replaceAll(' 0', ' -1')}`,
      ),
      0,
    ],
    [
      'a side with a normal of its own',
      cube((line, side) => withNormal(line, side === 0 ? 1 : 2), 'vn 0 0 -1\nvn 0 0 1'),
      8,
    ],
    [
      'normals that differ by rounding',
      cube((line, side) => withNormal(line, (side % 2) + 1), 'vn 0 0 1\nvn 0 0.001 1'),
      0,
    ],
    ['normals that are not numbers', cube((line) => withNormal(line, 1), 'vn -1.#IND nan nan'), 24],
  ])('marks the hard edges of a cube with %s', async (_, file, corners) => {
    const { mesh } = await imported(file);
    expectSolid(mesh);
    expect(hardCorners(mesh)).toBe(corners);
  });

  it('shades a scan smooth despite its spikes, and a dense box with its edges', async () => {
    const spiked = sphereObj((point, vertex) => point.map((value) => value * (vertex % 900 === 7 ? 1.2 : 1)));
    for (const file of [spiked, `s off\n${spiked}`]) expect((await imported(file)).mesh.hardEdges).toBeNull();
    const box = sphereObj((point) => point.map((value) => value / Math.max(...point.map(Math.abs))));
    expect(hardCorners((await imported(box)).mesh)).toBe(12 * 24 * 2);
  });
});

describe('bad OBJ files', () => {
  it.each([
    [`${TRIANGLE}\r\nf 1 2 9\nf 1 2 3`, 'unreadable: Line 5 uses vertex 9 of 3.'],
    [`${TRIANGLE}f 1 2 -4`, 'unreadable: Line 4 uses vertex -4 of 3.'],
    [`${TRIANGLE}f 0 1 2`, 'unreadable: Line 4 uses vertex 0, but vertices count from 1.'],
    [`${TRIANGLE}f 1 2 4294967297`, 'unreadable: Line 4 uses vertex 4294967297 of 3.'],
    [`${TRIANGLE}f 1 2 3x`, 'unreadable: Line 4 has "3x" where a vertex number should be.'],
    [
      `${TRIANGLE}f 1 2`,
      'unreadable: Line 4 has a face with fewer than three corners. The file seems cut short.',
    ],
    [`v 1 2\n${TRIANGLE}`, 'unreadable: Line 1 has a vertex with fewer than three numbers.'],
    ['v 1 NaN 2', 'unreadable: Line 1 has "NaN" where a finite number should be.'],
    ['v 1 2 1e39', 'unreadable: Line 1 has "1e39" where a finite number should be.'],
    ['v 1 2 -1.#IND00', 'unreadable: Line 1 has "-1.#IND00" where a finite number should be.'],
    ['v 1,234.5 0 0', 'unreadable: Line 1 has "1,234.5" where a finite number should be.'],
    [
      'v 0.5 0 0\nv 1,234 0 0',
      'unreadable: Line 2 has a comma in a number, while other numbers have a decimal point.',
    ],
    ['Dear reader,\nthis is a letter.', 'unreadable: It is not an OBJ, GLB or glTF file.'],
    ['\n<!DOCTYPE html><html>', 'unreadable: It is a web page, not a model. Download the model again.'],
    ['solid part\nfacet normal 0 0 1', 'unreadable: It is an STL file. Export it as OBJ or GLB.'],
    [`${TRIANGLE}l 1 2 3`, 'no-faces: It holds only points or lines.'],
    [`${TRIANGLE}f 1 1 2`, 'no-faces: null'],
    ['# nothing here', 'no-faces: null'],
    [`${TRIANGLE}${'o a\nf 1 2 3\n'.repeat(10_001)}`, 'too-large: A project can hold up to 10,000 objects.'],
  ])('refuses case %#', async (file, refusal) => {
    expect(await refusalOf(file)).toBe(refusal);
  });

  it('opens a file whose faces name UVs that it lacks, and says so', async () => {
    expect((await imported(`${TRIANGLE}f 1/1/1 2/2/2 3/3/3`)).leftOut).toBeNull();
    expect((await imported(`${TRIANGLE}vt 0 0\nf 1/1 2/2 3/-9`)).leftOut).toMatch('UVs or normals');
  });
});
