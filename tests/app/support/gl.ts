// A context that draws nothing. It has the methods and constants that expo-gl's own sources list, and no others.
import { readFileSync } from 'node:fs';

function namesIn(file: string) {
  const source = readFileSync(`node_modules/expo-gl/common/${file}.def`, 'utf8');
  return Array.from(source.matchAll(/^\w+\((\w+)\)/gm), ([, name]) => name);
}

export function createGl() {
  const calls: string[] = [];
  const constants = Object.fromEntries(namesIn('EXWebGLConstants').map((name, index) => [name, index]));
  const { VERSION, VIEWPORT, SCISSOR_BOX, LINK_STATUS } = constants;
  const parameters = { [VERSION]: 'OpenGL ES 3.0', [VIEWPORT]: [0, 0, 1, 1], [SCISSOR_BOX]: [0, 0, 1, 1] };
  const answers: Record<string, (...args: number[]) => unknown> = {
    getContextAttributes: () => ({ alpha: true }),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getParameter: (name) => parameters[name] ?? 4096,
    getProgramParameter: (_, name) => (name === LINK_STATUS ? true : 0),
  };
  const methods = namesIn('EXWebGLMethods').map((name) => [
    name,
    (...args: number[]) => {
      calls.push(name);
      return answers[name]?.(...args) ?? (name.startsWith('create') ? { id: calls.length } : null);
    },
  ]);
  return { gl: { ...constants, ...Object.fromEntries(methods) }, calls };
}
