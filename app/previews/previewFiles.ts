import {millisecondsInDay} from 'date-fns/constants';

import type {PreviewQuery} from '@veduta/domain/preview';

/** About 10 MB. The models of the user's cities come on top of it. */
export const MAX_FILE_COUNT = 120;
/** Also limits how long the phone keeps a trace of a town that the user has left. */
const RETENTION_MS = 7 * millisecondsInDay;
const FILE_NAME_PATTERN = /^([^.]+)\.([^.]+)\.(\d+)\.webp$/;

export type TownPreviewRequest = Required<Omit<PreviewQuery, 'landmarkId'>>;
export type PreviewRequest = TownPreviewRequest | {landmarkId: string};

/** Its name holds all of these fields, so the cache needs no index that the system's eviction could outdate. */
export interface PreviewFile {
  subjectKey: string;
  /** The light and language. A file of another variant stands in for a missing one. */
  variantKey: string;
  fetchedAtMs: number;
}

export function getPreviewKeys(request: PreviewRequest): Omit<PreviewFile, 'fetchedAtMs'> {
  if ('landmarkId' in request) {
    return {subjectKey: request.landmarkId.replace('/', '_'), variantKey: 'landmark'};
  }
  const {placeId, style, view, quality, time, language} = request;
  return {subjectKey: [placeId, style, view, quality].join('_'), variantKey: [time, language].join('_')};
}

export function formatFileName({subjectKey, variantKey, fetchedAtMs}: PreviewFile): string {
  return `${subjectKey}.${variantKey}.${fetchedAtMs}.webp`;
}

export function parseFileName(fileName: string): PreviewFile | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  return match && {subjectKey: match[1], variantKey: match[2], fetchedAtMs: Number(match[3])};
}

/** The server draws a preview again in each UTC month, and after its painter has changed. */
export function isFileFresh({fetchedAtMs}: PreviewFile, now: Date): boolean {
  return Math.abs(now.getTime() - fetchedAtMs) < millisecondsInDay && new Date(fetchedAtMs).getUTCMonth() === now.getUTCMonth();
}

/** `previewFiles` is newest first. Those with one of `pinnedSubjectKeys` are always retained. */
export function selectRetainedFiles(previewFiles: PreviewFile[], pinnedSubjectKeys: string[], now: Date): PreviewFile[] {
  return previewFiles.filter((file, index) => pinnedSubjectKeys.includes(file.subjectKey) || (index < MAX_FILE_COUNT && now.getTime() - file.fetchedAtMs < RETENTION_MS));
}
