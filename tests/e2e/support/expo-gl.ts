export interface GlCounts {
  /** Calls of `endFrameEXP`. */
  frames: number;
  drawCalls: number;
  /** Bytes sent to vertex and index buffers. */
  uploadedBytes: number;
  /** Calls of `readPixels`. */
  readbacks: number;
}

declare global {
  interface Window {
    glCounts: GlCounts;
  }
}

/**
 * Makes WebGL2 behave as expo-gl does on a phone, so that code which would fail there fails here.
 * Faults become console errors. This runs in the page, so it can use nothing outside its own body.
 */
export function imposeExpoGl() {
  type Gl = WebGL2RenderingContext;
  const GL = WebGL2RenderingContext;
  const counts = (window.glCounts = { frames: 0, drawCalls: 0, uploadedBytes: 0, readbacks: 0 });

  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each method has its own overloads
  type Arguments = any[];

  function replace(
    name: keyof Gl,
    body: (args: Arguments, call: (...args: unknown[]) => unknown, gl: Gl) => unknown,
  ) {
    const original = GL.prototype[name] as (...args: unknown[]) => unknown;
    Object.defineProperty(GL.prototype, name, {
      writable: true,
      value(this: Gl, ...args: unknown[]) {
        return body(args, original.bind(this), this);
      },
    });
  }

  // three catches what texture calls throw, so the fault is logged as well.
  function refuse(what: string): never {
    console.error(`expo-gl does not support ${what}`);
    throw new Error(`expo-gl does not support ${what}`);
  }

  const MISSING_METHODS = [
    ...['renderbufferStorageMultisample', 'getBufferSubData', 'getUniform', 'getTexParameter'],
    ...['getVertexAttrib', 'getVertexAttribOffset', 'getActiveUniformBlockParameter'],
    ...['getFramebufferAttachmentParameter', 'getRenderbufferParameter'],
    ...['fenceSync', 'isSync', 'deleteSync', 'clientWaitSync', 'waitSync', 'getSyncParameter'],
    ...['compressedTexImage2D', 'compressedTexSubImage2D', 'compressedTexImage3D', 'compressedTexSubImage3D'],
  ] as (keyof Gl)[];
  for (const name of MISSING_METHODS) replace(name, () => refuse(name));

  const missingParameters = new Map(
    Object.entries(GL)
      .filter(([name]) => /_BINDING/.test(name) && !/ARRAY_BUFFER_BINDING$/.test(name))
      .map(([name, value]) => [value, name]),
  );
  replace('getParameter', ([key], call) =>
    missingParameters.has(key) ? refuse(`getParameter(${missingParameters.get(key)})`) : call(key),
  );

  // Float render targets and the rest depend on the device. Tests lose the context as Android does.
  const EXTENSIONS = ['EXT_texture_filter_anisotropic', 'OES_texture_float_linear', 'WEBGL_lose_context'];
  replace('getExtension', ([name], call) => (EXTENSIONS.includes(name) ? call(name) : null));
  replace('pixelStorei', ([key, value], call) => {
    if (key === GL.UNPACK_FLIP_Y_WEBGL || key === GL.UNPACK_ALIGNMENT) call(key, value);
  });

  // The source offset and length are dropped, so the whole array goes up.
  replace('bufferData', ([target, data, usage], call) => {
    counts.uploadedBytes += data?.byteLength ?? 0;
    call(target, data, usage);
  });
  replace('bufferSubData', ([target, offset, data], call) => {
    counts.uploadedBytes += data.byteLength;
    call(target, offset, data);
  });

  replace('vertexAttribPointer', (args, call) => {
    const [, size, type, , stride] = args;
    const bytes = type <= GL.UNSIGNED_BYTE ? 1 : type <= GL.UNSIGNED_SHORT || type === GL.HALF_FLOAT ? 2 : 4;
    if (stride !== 0 && stride !== size * bytes) refuse('interleaved attributes reliably');
    call(...args);
  });

  // A decoded image stands for the PNG or JPEG file that a phone hands over.
  const DOM_SOURCES = [HTMLCanvasElement, OffscreenCanvas, HTMLVideoElement, ImageData];
  for (const name of ['texImage2D', 'texSubImage2D'] as const) {
    replace(name, (args, call) => {
      if (args.length > 9) refuse(`${name} with a source offset`);
      if (DOM_SOURCES.some((source) => args.at(-1) instanceof source)) refuse(`${name} from the DOM`);
      call(...args);
    });
  }

  const canvasOf = Object.getOwnPropertyDescriptor(GL.prototype, 'canvas')!.get!;
  Object.defineProperty(GL.prototype, 'canvas', { get: () => undefined });
  for (const name of ['drawingBufferWidth', 'drawingBufferHeight']) {
    const current = Object.getOwnPropertyDescriptor(GL.prototype, name)!.get!;
    Object.defineProperty(GL.prototype, name, {
      get() {
        return Object.defineProperty(this, name, { value: current.call(this) })[name];
      },
    });
  }

  // Android's surface has no multisampling.
  const getContext = HTMLCanvasElement.prototype.getContext;
  HTMLCanvasElement.prototype.getContext = function (
    this: HTMLCanvasElement,
    kind: string,
    options?: object,
  ) {
    return getContext.call(this, kind, kind === 'webgl2' ? { ...options, antialias: false } : options);
  } as typeof getContext;

  // A phone shows nothing of a frame until `endFrameEXP`.
  const unfinished = new Set<Gl>();
  for (const name of [
    'drawArrays',
    'drawElements',
    'drawArraysInstanced',
    'drawElementsInstanced',
  ] as const) {
    replace(name, (args, call, gl) => {
      call(...args);
      counts.drawCalls++;
      if (unfinished.has(gl) || !canvasOf.call(gl).isConnected) return;
      unfinished.add(gl);
      setTimeout(() => unfinished.delete(gl) && console.error('A frame was drawn without endFrameEXP'));
    });
  }
  function finishDrawing(gl: Gl) {
    unfinished.delete(gl);
    const error = gl.getError();
    if (error !== GL.NO_ERROR && error !== GL.CONTEXT_LOST_WEBGL)
      console.error(`GL error 0x${error.toString(16)}`);
  }
  replace('readPixels', (args, call, gl) => {
    counts.readbacks++;
    call(...args.slice(0, 7));
    finishDrawing(gl);
  });
  Object.defineProperty(GL.prototype, 'endFrameEXP', {
    get() {
      return () => {
        counts.frames++;
        finishDrawing(this);
      };
    },
    // expo-gl's web view assigns an empty function here.
    set() {},
  });
}
