import {fork} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';

import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';

import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureDifference} from '@veduta/painter/host/testing/images';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';
import {listChromiumProcesses, listRunningIds, signalChromium} from '@veduta/painter/host/testing/processes';
import {WarmBrowser} from '@veduta/painter/host/warmBrowser';

/** Makes a video take at least nine seconds on any machine. */
const SLOW_ENCODER_SCRIPT = `{
  const {encode} = VideoEncoder.prototype;
  VideoEncoder.prototype.encode = function (...values) {
    for (const end = Date.now() + 50; Date.now() < end; );
    encode.apply(this, values);
  };
}`;

const BLANK_AFTER_FIRST_IMAGE_SCRIPT = `{
  const {toDataURL} = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.toDataURL = function (...values) {
    WebGL2RenderingContext.prototype.drawArraysInstanced = () => {};
    return toDataURL.apply(this, values);
  };
}`;

const ASSERT_SWIFTSHADER_SCRIPT = `{
  const context = new OffscreenCanvas(1, 1).getContext('webgl2');
  const renderer = context.getParameter(context.getExtension('WEBGL_debug_renderer_info').UNMASKED_RENDERER_WEBGL);
  if (!renderer.includes('SwiftShader')) throw new Error('Expected SwiftShader, not ' + renderer);
}`;

const brief = createParisBrief();
let painter;

afterEach(async () => {
  await painter?.close();
  vi.unstubAllEnvs();
});

function listBrowsers() {
  return listChromiumProcesses().filter(({type}) => type === 'browser');
}

async function expectPicture() {
  const {files} = await painter.paintImage(brief, NEVER_ABORTED);
  expect(files.original.length).toBeGreaterThan(2000);
}

/** Resolves with `{outcome}` once a video is under way. */
async function startVideo(signal) {
  painter = await createSmallPainter({scriptPrefix: SLOW_ENCODER_SCRIPT});
  const layout = composeLayout(brief);
  const outcome = Promise.allSettled([painter.paintVideo({brief, layout}, signal)]).then(([result]) => result);
  await sleep(1500);
  return {outcome};
}

describe.each(['browser', 'renderer', 'gpu-process'] as const)('a crash of the %s', type => {
  it('fails the running job alone', async () => {
    const {outcome} = await startVideo(NEVER_ABORTED);

    signalChromium(type, 'SIGKILL');

    expect((await outcome).status).toBe('rejected');
    await expectPicture();
  });

  it('fails no job when it happens between jobs', async () => {
    painter = await createSmallPainter();

    signalChromium(type, 'SIGKILL');

    await expectPicture();
  });
});

describe('aborting a job whose browser is frozen', () => {
  it('replaces every process', async () => {
    const controller = new AbortController();
    const {outcome} = await startVideo(controller.signal);
    const processes = listChromiumProcesses();
    signalChromium('gpu-process', 'SIGSTOP');
    signalChromium('browser', 'SIGSTOP');

    controller.abort(new Error('Timed out.'));

    expect(await outcome).toEqual({status: 'rejected', reason: controller.signal.reason});
    await expect.poll(() => listRunningIds(processes), {timeout: 20_000}).toEqual([]);
    await expectPicture();
  });
});

it('fails a job alone when Chromium draws nothing', async () => {
  painter = await createSmallPainter({scriptPrefix: BLANK_AFTER_FIRST_IMAGE_SCRIPT});
  await expectPicture();

  await expect(painter.paintImage(brief, NEVER_ABORTED)).rejects.toThrow('blank');

  await expectPicture();
});

it('keeps its browser when a job is aborted before it starts', async () => {
  painter = await createSmallPainter();
  const browsers = listBrowsers();

  await expect(painter.paintImage(brief, AbortSignal.abort())).rejects.toThrow('aborted');

  expect(listRunningIds(browsers)).toHaveLength(1);
});

it('keeps its browser when a running video is aborted', async () => {
  const controller = new AbortController();
  const {outcome} = await startVideo(controller.signal);
  const browsers = listBrowsers();

  controller.abort();
  await expectPicture();

  expect((await outcome).status).toBe('rejected');
  expect(listBrowsers()).toEqual(browsers);
});

it.each([
  ['a layout is invalid', () => painter.paintVideo({brief, layout: {version: 2}}, NEVER_ABORTED)],
  ['a landmark is unknown', () => painter.paintImage({...brief, landmarkIds: ['paris/unknown']}, NEVER_ABORTED)],
  ["a recap's frame is missing", () => painter.paintRecap({title: 'May', frames: [{caption: '', loadImage: () => Promise.reject(new Error('ENOENT'))}]}, NEVER_ABORTED)],
])('keeps its browser when %s', async (_fault, startJob) => {
  painter = await createSmallPainter();
  const browsers = listBrowsers();

  await expect(startJob()).rejects.toThrow();
  await painter.waitUntilIdle();

  expect(listBrowsers()).toEqual(browsers);
});

describe('the warm-up', () => {
  let events;
  let browser;

  const createJob = name => async () => events.push(name);

  beforeEach(() => {
    events = [];
    const launchSession = async () => {
      events.push('launch');
      return {page: {evaluate: async () => true}, kill: async () => {}};
    };
    browser = new WarmBrowser(launchSession, [createJob('warm 1'), createJob('warm 2')]);
  });

  afterEach(() => browser.close());

  it('runs after the jobs that are waiting', async () => {
    await Promise.all([browser.runJob(createJob('job 1')), browser.runJob(createJob('job 2'))]);
    await browser.waitUntilIdle();

    expect(events).toEqual(['launch', 'job 1', 'job 2', 'warm 1', 'warm 2']);
  });

  it('runs in the replacement of a failed browser, before any job asks for it', async () => {
    await expect(browser.runJob(() => Promise.reject(new Error('Crashed.')))).rejects.toThrow('Crashed.');
    await browser.waitUntilIdle();

    expect(events).toEqual(['launch', 'launch', 'warm 1', 'warm 2']);
  });

  it('launches no further browser after it fails', async () => {
    const launchSession = vi.fn(async () => ({page: {evaluate: async () => true}, kill: async () => {}}));
    browser = new WarmBrowser(launchSession, [() => Promise.reject(new Error('Crashed.'))]);

    await browser.runJob(createJob('job'));
    await browser.waitUntilIdle();

    expect(launchSession).toHaveBeenCalledOnce();
  });
});

it('rejects jobs after it is closed', async () => {
  painter = await createSmallPainter();

  await painter.close();

  await expect(painter.paintImage(brief, NEVER_ABORTED)).rejects.toThrow('closed');
});

it('leaves no process behind when its worker is killed', async () => {
  const worker = fork(new URL('testing/idleWorker.ts', import.meta.url), {execArgv: ['--import', 'tsx']});
  await Promise.race([once(worker, 'message'), once(worker, 'exit')]);
  const processes = listChromiumProcesses(worker.pid);

  worker.kill('SIGKILL');

  expect(processes).not.toEqual([]);
  await expect.poll(() => listRunningIds(processes), {timeout: 30_000}).toEqual([]);
});

it.runIf(process.platform === 'linux')('paints nearly the same picture on SwiftShader, where Mesa is missing', async () => {
  painter = await createSmallPainter();
  const expected = await painter.paintImage(brief, NEVER_ABORTED);
  await painter.close();
  // With no vendor library to load, EGL behaves as if Mesa were not installed.
  vi.stubEnv('__EGL_VENDOR_LIBRARY_FILENAMES', '/dev/null');
  painter = await createSmallPainter({scriptPrefix: ASSERT_SWIFTSHADER_SCRIPT});

  const actual = await painter.paintImage(brief, NEVER_ABORTED);

  expect(await measureDifference(actual.files.original, expected.files.original)).toBeLessThan(2);
});
