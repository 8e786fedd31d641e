import {DepthTexture, FloatType, HalfFloatType, LinearFilter, NearestFilter, RedFormat, RGBAFormat, UnsignedByteType, WebGLRenderTarget} from 'three';

import type {Size} from '@veduta/domain/framing';

const TEXTURE_FORMATS = {
  rgba8: {format: RGBAFormat, type: UnsignedByteType},
  rgba16f: {format: RGBAFormat, type: HalfFloatType},
  r8: {format: RedFormat, type: UnsignedByteType},
} as const;

export interface TargetOptions {
  format?: keyof typeof TEXTURE_FORMATS;
  filter?: 'linear' | 'nearest';
  attachmentCount?: number;
  hasDepth?: boolean;
}

interface PoolEntry {
  key: string;
  target: WebGLRenderTarget;
}

/** Reuses the render targets of the previous job, and between jobs holds only one job's worth. */
export class TargetPool {
  private usedEntries: PoolEntry[] = [];
  private freeEntries: PoolEntry[] = [];

  acquireTarget({width, height}: Size, {format = 'rgba8', filter = 'linear', attachmentCount = 1, hasDepth = false}: TargetOptions): WebGLRenderTarget {
    const key = [width, height, format, filter, attachmentCount, hasDepth].join();
    const freeIndex = this.freeEntries.findIndex(entry => entry.key === key);
    if (freeIndex >= 0) {
      const [entry] = this.freeEntries.splice(freeIndex, 1);
      this.usedEntries.push(entry);
      return entry.target;
    }
    const textureFilter = filter === 'linear' ? LinearFilter : NearestFilter;
    const target = new WebGLRenderTarget(width, height, {
      ...TEXTURE_FORMATS[format],
      minFilter: textureFilter,
      magFilter: textureFilter,
      count: attachmentCount,
      depthBuffer: hasDepth,
      depthTexture: hasDepth ? new DepthTexture(width, height, FloatType) : null,
    });
    this.usedEntries.push({key, target});
    return target;
  }

  /** Ends a job: disposes of the targets that it did not reuse, and offers its own to the next. */
  releaseTargets(): void {
    this.disposeFreeTargets();
    this.freeEntries.push(...this.usedEntries.splice(0));
  }

  disposeTarget(target: WebGLRenderTarget): void {
    this.usedEntries = this.usedEntries.filter(entry => entry.target !== target);
    target.dispose();
  }

  disposeFreeTargets(): void {
    for (const entry of this.freeEntries.splice(0)) entry.target.dispose();
  }
}
