import {type PainterSwitch, painterSwitchSchema} from '@veduta/dev/painterMode';
import {failingPainter, hangingPainter, type PaintMethods, quickPainter} from '@veduta/dev/server/fakePainters';
import type {Painter} from '@veduta/painter/host/painter';
import type {Api} from '@veduta/server/http/api';

const FAKE_PAINTERS = {quick: quickPainter, fail: failingPainter, hang: hangingPainter};

/** Sends each job to the painter that `painterSwitch` selects when the job starts. Chromium starts only once the mode is `real`. */
export async function createSwitchablePainter(painterSwitch: PainterSwitch, createRealPainter: () => Promise<Painter>): Promise<Painter> {
  let realPainter = painterSwitch.mode === 'real' ? await createRealPainter() : undefined;

  async function selectPainter(): Promise<PaintMethods> {
    if (painterSwitch.mode !== 'real') {
      return FAKE_PAINTERS[painterSwitch.mode];
    }
    realPainter ??= await createRealPainter();
    return realPainter;
  }

  return {
    get version() {
      return realPainter && painterSwitch.mode !== 'quick' ? realPainter.version : 'fake';
    },
    paintImage: async (brief, signal) => (await selectPainter()).paintImage(brief, signal),
    async paintVideo(source, signal) {
      // An image from the quick painter has no layout for the real painter to animate.
      const painter = painterSwitch.mode === 'real' && source.layout === null ? quickPainter : await selectPainter();
      return painter.paintVideo(source, signal);
    },
    paintRecap: async (recap, signal) => (await selectPainter()).paintRecap(recap, signal),
    paintPreview: async (subject, signal) => (await selectPainter()).paintPreview(subject, signal),
    canEncodeVideo: async () => (await realPainter?.canEncodeVideo()) ?? true,
    close: async () => realPainter?.close(),
  };
}

export function registerPainterSwitchRoutes(api: Api, painterSwitch: PainterSwitch): void {
  const config = {isPublic: true};
  api.get('/dev/painter', {config}, () => painterSwitch);
  api.put('/dev/painter', {config, schema: {body: painterSwitchSchema}}, request => Object.assign(painterSwitch, request.body));
}
