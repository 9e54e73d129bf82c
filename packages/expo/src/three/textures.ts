import type { ImageAsset, Texture as Sampling, Wrap } from '@sculpt/core/project/material';
import {
  ClampToEdgeWrapping,
  LinearFilter,
  MirroredRepeatWrapping,
  NearestFilter,
  RepeatWrapping,
  SRGBColorSpace,
  Texture,
  type Wrapping,
} from 'three';

import type { TextureSource } from '../lib/texture-size';
import { loadTextureSource } from '../lib/texture-source';

type Filtering = Pick<Sampling, 'wrapU' | 'wrapV' | 'pixelated'>;

const WRAPPINGS: Record<Wrap, Wrapping> = {
  repeat: RepeatWrapping,
  clamp: ClampToEdgeWrapping,
  mirror: MirroredRepeatWrapping,
};
const PLAIN: Filtering = { wrapU: 'clamp', wrapV: 'clamp', pixelated: false };

interface Entry {
  source: TextureSource | null;
  readonly loaded: Promise<void>;
  readonly textures: Map<string, Texture>;
}

export interface TextureEvents {
  onLoad(): void;
  onFailure(): void;
}

/** The project's images as textures, by their encoded bytes. */
export class Textures {
  private readonly entries = new Map<Uint8Array, Entry>();
  private readonly events: TextureEvents;

  constructor(events: TextureEvents) {
    this.events = events;
  }

  /** Null until the image is loaded, which asking starts. */
  get(image: ImageAsset, { wrapU, wrapV, pixelated }: Filtering = PLAIN): Texture | null {
    const { source, textures } = this.entryOf(image);
    if (!source) return null;
    const key = `${wrapU} ${wrapV} ${pixelated}`;
    let texture = textures.get(key);
    if (!texture) {
      texture = new Texture(source.image, undefined, WRAPPINGS[wrapU], WRAPPINGS[wrapV]);
      texture.magFilter = pixelated ? NearestFilter : LinearFilter;
      texture.anisotropy = 4;
      texture.colorSpace = SRGBColorSpace;
      texture.flipY = false;
      texture.needsUpdate = true;
      textures.set(key, texture);
    }
    return texture;
  }

  /** Any texture that the image already has, so that reading it takes no more memory. */
  drawn(image: ImageAsset): Texture | null {
    return this.entries.get(image.bytes)?.textures.values().next().value ?? null;
  }

  /** Null if the image cannot be decoded. */
  async load(image: ImageAsset): Promise<Texture | null> {
    await this.entryOf(image).loaded;
    return this.drawn(image) ?? this.get(image);
  }

  /** Frees the GPU's copies. They are sent again when next drawn. */
  unload(): void {
    for (const { textures } of this.entries.values()) textures.forEach((texture) => texture.dispose());
  }

  /** Resolves when no image is still loading. */
  async settled(): Promise<void> {
    await Promise.all([...this.entries.values()].map(({ loaded }) => loaded));
  }

  keepOnly(images: readonly ImageAsset[]): void {
    const kept = new Set(images.map(({ bytes }) => bytes));
    for (const [bytes, entry] of this.entries) {
      if (kept.has(bytes)) continue;
      this.entries.delete(bytes);
      entry.textures.forEach((texture) => texture.dispose());
      void entry.loaded.then(() => entry.source?.release());
    }
  }

  private entryOf(image: ImageAsset): Entry {
    const entry: Entry = this.entries.get(image.bytes) ?? {
      source: null,
      textures: new Map(),
      loaded: loadTextureSource(image).then((source) => {
        entry.source = source;
        this.events.onLoad();
      }, this.events.onFailure),
    };
    this.entries.set(image.bytes, entry);
    return entry;
  }
}
