import {BufferSource, Input, MP4} from 'mediabunny';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {createPlainJpeg, measureDifference, measureShapeCorrelation} from '@veduta/painter/host/testing/images';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';

const brief = createParisBrief();
const videos = {};
let painter;
let image;

beforeAll(async () => {
  painter = await createSmallPainter();
  image = await painter.paintImage(brief, NEVER_ABORTED);
  videos.loop = await painter.paintVideo({brief, layout: JSON.parse(JSON.stringify(image.layout))}, NEVER_ABORTED);
  videos.recap = await paintRecap('Spring in Paris');
});

afterAll(() => painter.close());

function paintRecap(title, loadImage = () => createPlainJpeg('#204080')) {
  return painter.paintRecap({title, frames: ['14 May · Paris · 18°', '15 May · Paris · 21°'].map(caption => ({caption, loadImage}))}, NEVER_ABORTED);
}

function readVideoTrack({files}) {
  return new Input({source: new BufferSource(files.original), formats: [MP4]}).getPrimaryVideoTrack();
}

describe.each(['loop', 'recap'])('a %s', kind => {
  it('is H.264 in the shape of a scene', async () => {
    expect(await readVideoTrack(videos[kind])).toMatchObject({codec: 'avc', displayWidth: 108, displayHeight: 192});
  });

  it('lasts as long as it reports', async () => {
    const track = await readVideoTrack(videos[kind]);

    expect(await track.computeDuration()).toBeCloseTo(videos[kind].durationSeconds);
  });

  it('has limited-range colour', async () => {
    const track = await readVideoTrack(videos[kind]);

    expect(await track.getColorSpace()).toMatchObject({fullRange: false});
  });

  it('has its index before its frames', () => {
    const boxTypes = videos[kind].files.original.toString('latin1').match(/ftyp|moov|mdat/g);

    expect(boxTypes.slice(0, 3)).toEqual(['ftyp', 'moov', 'mdat']);
  });
});

describe('paintVideo', () => {
  it('has 180 frames at 30 a second', async () => {
    const track = await readVideoTrack(videos.loop);

    expect(await track.computePacketStats()).toMatchObject({packetCount: 180, averagePacketRate: 30});
  });

  it('starts on the picture that was bought', async () => {
    expect(await measureShapeCorrelation(videos.loop.files.preview, image.files.preview)).toBeGreaterThan(0.95);
  });

  it('rejects a layout of an unknown version', async () => {
    await expect(painter.paintVideo({brief, layout: {...image.layout, version: 0}}, NEVER_ABORTED)).rejects.toThrow('version');
  });
});

describe('paintRecap', () => {
  it('has a constant frame rate', async () => {
    const track = await readVideoTrack(videos.recap);

    expect((await track.computePacketStats()).averagePacketRate).toBeCloseTo(30);
  });

  it('draws a title that looks like code as text', async () => {
    const recap = await paintRecap('</script>`${close()}`\'"');

    expect(await measureDifference(recap.files.preview, videos.recap.files.preview)).toBeGreaterThan(0);
  });

  it('fails when a scene cannot be loaded', async () => {
    await expect(paintRecap('Spring', () => Promise.reject(new Error('No such file.')))).rejects.toThrow('No such file.');
  });
});
