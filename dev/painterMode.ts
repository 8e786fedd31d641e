import {z} from 'zod';

/** `quick` returns a plain picture without Chromium, `fail` is a painter error, and `hang` never finishes. */
export const PAINTER_MODES = ['real', 'quick', 'fail', 'hang'] as const;
export type PainterMode = (typeof PAINTER_MODES)[number];

/** The body of `PUT /dev/painter` and the response of `GET /dev/painter`. */
export const painterSwitchSchema = z.object({mode: z.enum(PAINTER_MODES)});
export type PainterSwitch = z.infer<typeof painterSwitchSchema>;
