import type {RefObject} from 'react';
import type {View} from 'react-native';

export type MediaType = 'image/jpeg' | 'video/mp4';

/** Sends pictures and videos out of the app. */
export interface MediaExporter {
  /** Calls `readCapture` with a PNG of the view at the screen's pixel density, and deletes that file afterwards. */
  captureView<Result>(view: RefObject<View | null>, readCapture: (captureUri: string) => Promise<Result>): Promise<Result>;
  /** Asks for add-only access to Photos if needed. */
  saveToPhotos(fileUri: string, mediaType: MediaType): Promise<'saved' | 'denied'>;
  /** Opens the share sheet. Sharing and cancelling resolve alike. */
  shareFile(fileUri: string, mediaType: MediaType): Promise<void>;
  /** Deletes the wallpapers and Story cards that earlier exports left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
