import {around} from 'geokdbush';
import KDBush from 'kdbush';

import {buildSpatialIndex} from '@veduta/atlas/geo';
import type {Coordinates} from '@veduta/domain/place';

/** Few segments of the map are longer. */
const MAX_SEGMENT_LENGTH_KM = 5;
const VALUES_PER_SEGMENT = 4;

export type Segment = [Coordinates, Coordinates];

export interface CoastlineData {
  /** The latitude and longitude of each segment's start, then of its end. */
  segments: Float32Array;
  /** The buffer of a KDBush index of the segments' starts. */
  spatialIndex: ArrayBufferLike;
}

export function buildCoastlineData(segments: Segment[]): CoastlineData {
  return {
    segments: new Float32Array(segments.flat().flatMap(({lat, lon}) => [lat, lon])),
    spatialIndex: buildSpatialIndex(segments.map(([start]) => start)).data,
  };
}

function isLeftOf([start, end]: Segment, point: Coordinates): boolean {
  return (end.lon - start.lon) * (point.lat - start.lat) > (end.lat - start.lat) * (point.lon - start.lon);
}

function areIntersecting(first: Segment, second: Segment): boolean {
  return isLeftOf(first, second[0]) !== isLeftOf(first, second[1]) && isLeftOf(second, first[0]) !== isLeftOf(second, first[1]);
}

export class Coastline {
  private readonly spatialIndex: KDBush;

  constructor(private readonly data: CoastlineData) {
    this.spatialIndex = KDBush.from(data.spatialIndex);
  }

  /** Returns a test of whether the line from `origin` to a point within `radiusKm` enters the sea and leaves it again. */
  createCrossingTest(origin: Coordinates, radiusKm: number): (point: Coordinates) => boolean {
    const segments = around(this.spatialIndex, origin.lon, origin.lat, Infinity, radiusKm + MAX_SEGMENT_LENGTH_KM).map(index => this.getSegment(index));
    return point => segments.filter(segment => areIntersecting(segment, [origin, point])).length >= 2;
  }

  private getSegment(index: number): Segment {
    const [startLat, startLon, endLat, endLon] = this.data.segments.subarray(index * VALUES_PER_SEGMENT);
    return [
      {lat: startLat, lon: startLon},
      {lat: endLat, lon: endLon},
    ];
  }
}
