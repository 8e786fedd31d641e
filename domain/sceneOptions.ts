import {z} from 'zod';

export const STYLES = ['miniature', 'illustration', 'watercolor', 'pixel', 'papercut'] as const;
export const styleSchema = z.enum(STYLES);
export type Style = z.infer<typeof styleSchema>;

export const QUALITIES = ['standard', 'pro'] as const;
export const qualitySchema = z.enum(QUALITIES);
export type Quality = z.infer<typeof qualitySchema>;

export const SCENE_KINDS = ['image', 'video', 'recap'] as const;
export const sceneKindSchema = z.enum(SCENE_KINDS);
export type SceneKind = z.infer<typeof sceneKindSchema>;

export const VIEWS = ['town', 'street', 'skyline', 'closeUp', 'globe', 'aerial'] as const;
export const viewSchema = z.enum(VIEWS);
export type View = z.infer<typeof viewSchema>;

/** What a picture can show besides its weather. The rarest come first. */
export const SCENE_EVENTS = ['fireworks', 'skyLanterns', 'rainbow', 'balloons', 'christmas', 'skating', 'regatta', 'fair', 'market'] as const;
export const sceneEventSchema = z.enum(SCENE_EVENTS);
export type SceneEvent = z.infer<typeof sceneEventSchema>;
