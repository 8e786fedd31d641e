import {group, pairs, range} from 'd3-array';
import {read} from 'shapefile';

import type {Segment} from '@veduta/atlas/gazetteer/coastline';
import {getDistanceKm} from '@veduta/atlas/geo';
import type {Coordinates} from '@veduta/domain/place';

export type Feature = Awaited<ReturnType<typeof read>>['features'][number];

const SAMPLE_SPACING_KM = 0.7;
const BANDS_PER_DEGREE = 50;

export function listLines(geometry: Feature['geometry'] | null): number[][][] {
  switch (geometry?.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

/** Reads the segments of all lines and polygon outlines in a shapefile. */
export async function readSegments(path: string): Promise<Segment[]> {
  const {features} = await read(path);
  return features.flatMap(feature => listLines(feature.geometry)).flatMap(line => pairs(line.map(([lon, lat]) => ({lat, lon}))));
}

/** Returns points along the segments, close enough that the nearest point approximates the nearest segment. */
export function sampleSegments(segments: Segment[]): Coordinates[] {
  return segments.flatMap(([start, end]) => {
    const count = Math.ceil(getDistanceKm(start, end) / SAMPLE_SPACING_KM);
    return range(count).map(index => ({lat: start.lat + ((end.lat - start.lat) * index) / count, lon: start.lon + ((end.lon - start.lon) * index) / count}));
  });
}

function getLatitudeBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

/** Creates an even-odd ray casting test. A continent's outline has too many segments to scan per point, so they are grouped by latitude. */
export function createContainmentTest(outline: Segment[]): (point: Coordinates) => boolean {
  const bandSegments = outline.flatMap(([start, end]) => {
    const bands = range(getLatitudeBand(Math.min(start.lat, end.lat)), getLatitudeBand(Math.max(start.lat, end.lat)) + 1);
    return bands.map(band => ({band, start, end}));
  });
  const segmentsByBand = group(bandSegments, segment => segment.band);
  return ({lat, lon}) => {
    const crossings = (segmentsByBand.get(getLatitudeBand(lat)) ?? []).filter(
      ({start, end}) => start.lat > lat !== end.lat > lat && lon < start.lon + ((end.lon - start.lon) * (lat - start.lat)) / (end.lat - start.lat),
    );
    return crossings.length % 2 === 1;
  };
}

export type Attributes = Partial<Record<string, string | number | null>>;

export function getAttribute(attributes: Attributes, name: string): string {
  // The files pad their text fields with NUL characters.
  return String(attributes[name] ?? attributes[name.toUpperCase()] ?? '').replaceAll('\0', '');
}
