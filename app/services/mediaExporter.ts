export type MediaType = 'image/jpeg' | 'video/mp4';

/** Sends local files out of the app. */
export interface MediaExporter {
  /** Asks for add-only access to Photos if needed. */
  saveToPhotos(fileUri: string, mediaType: MediaType): Promise<'saved' | 'denied'>;
  /** Opens the share sheet. Sharing and cancelling resolve alike. */
  shareFile(fileUri: string, mediaType: MediaType): Promise<void>;
}
