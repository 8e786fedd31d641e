import type {EffectId} from '@veduta/painter/models/scene/appearance';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** `backdrop` lies behind the clouds, `sky` behind the town, and `air` in front of it. */
export type EffectLayer = 'backdrop' | 'sky' | 'air';

/** How one style draws one effect. `StyleStage` adds what the style's effects share, such as its palette. */
export interface EffectRenderer<StyleStage = Stage> {
  layer: EffectLayer;
  /** Runs once per job, and only if the layout has the effect. Returns null when the effect is too weak for the style to show. */
  prepareDrawer: (stage: StyleStage) => FrameDrawer | null;
}

/** A style must answer every effect: with a renderer, with `skyPass` if its sky draws the effect itself, or with null if it shows none. */
export type EffectRenderers<StyleStage = Stage> = Record<EffectId, EffectRenderer<StyleStage> | 'skyPass' | null>;

export type EffectsDrawer = (layer: EffectLayer, phase: number) => void;

/** Returns a renderer that draws the sprites of `listSprites` on the frame with `shader`. */
export function createSpriteEffect<StyleStage extends Stage>(
  layer: EffectLayer,
  shader: string,
  listSprites: (stage: StyleStage, phase: number) => Sprite[],
): EffectRenderer<StyleStage> {
  return createEffect(layer, (stage, phase) => stage.passes.drawSprites(stage.frame, shader, listSprites(stage, phase)));
}

/** Returns a renderer that has nothing to prepare. */
export function createEffect<StyleStage>(layer: EffectLayer, drawEffect: (stage: StyleStage, phase: number) => void): EffectRenderer<StyleStage> {
  return {layer, prepareDrawer: stage => phase => drawEffect(stage, phase)};
}

/** Prepares the layout's effects, and returns what draws those of one layer. */
export function prepareEffects<StyleStage extends Stage>(stage: StyleStage, renderers: EffectRenderers<StyleStage>): EffectsDrawer {
  const drawers: Record<EffectLayer, FrameDrawer[]> = {backdrop: [], sky: [], air: []};
  for (const id of stage.layout.effects) {
    const renderer = renderers[id];
    if (renderer === null || renderer === 'skyPass') continue;
    const drawEffect = renderer.prepareDrawer(stage);
    if (drawEffect) drawers[renderer.layer].push(drawEffect);
  }
  return (layer, phase) => drawers[layer].forEach(drawEffect => drawEffect(phase));
}
