import html2canvas from 'html2canvas';

import type {MediaExporter, MediaType} from '@veduta/app/services/mediaExporter';
import {usePreviewSettings} from '@veduta/dev/previewSettings';

const EXTENSIONS: Record<MediaType, string> = {'image/jpeg': 'jpg', 'video/mp4': 'mp4'};

function startDownload(fileUri: string, baseName: string, mediaType: MediaType): void {
  const link = document.createElement('a');
  link.href = fileUri;
  link.download = `${baseName}.${EXTENSIONS[mediaType]}`;
  link.click();
}

/** Photos and the share sheet both become a browser download. */
export const browserMediaExporter: MediaExporter = {
  async captureView(view, readCapture) {
    // html2canvas draws a copy of the document. The copy must not have the frame's scale transform.
    const canvas = await html2canvas(view.current as unknown as HTMLElement, {logging: false, onclone: copy => copy.body.classList.remove('framed')});
    return readCapture(canvas.toDataURL());
  },
  saveToPhotos(fileUri, mediaType) {
    if (usePreviewSettings.getState().isPhotosAccessDenied) {
      return Promise.resolve('denied');
    }
    startDownload(fileUri, 'veduta-saved', mediaType);
    return Promise.resolve('saved');
  },
  shareFile(fileUri, mediaType) {
    startDownload(fileUri, 'veduta-shared', mediaType);
    return Promise.resolve();
  },
  deleteTemporaryFiles: () => Promise.resolve(),
};
