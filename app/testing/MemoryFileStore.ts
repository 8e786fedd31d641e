import type {FileStore} from '@veduta/app/services/fileStore';

/** A downloaded file's content is its URL. */
export class MemoryFileStore implements FileStore {
  readonly contents = new Map<string, string>();

  findFileUri(path: string) {
    return this.contents.has(path) ? `file:///${path}` : null;
  }

  async listFileNames(directory: string) {
    return [...this.contents.keys()].filter(path => path.startsWith(`${directory}/`)).map(path => path.slice(directory.length + 1));
  }

  async readText(path: string) {
    return this.contents.get(path)!;
  }

  async writeText(path: string, text: string) {
    this.contents.set(path, text);
  }

  async writeBytes(path: string, bytes: Uint8Array) {
    this.contents.set(path, bytes.join());
  }

  async downloadFile(url: string, path: string) {
    this.contents.set(path, url);
  }

  async moveFile(source: string, destination: string) {
    if (!this.contents.has(source)) {
      throw new Error(`No file at ${source}`);
    }
    this.contents.set(destination, this.contents.get(source)!);
    this.contents.delete(source);
  }

  async deleteFile(path: string) {
    this.contents.delete(path);
  }

  async deleteDirectory(directory: string) {
    for (const name of await this.listFileNames(directory)) {
      this.contents.delete(`${directory}/${name}`);
    }
  }
}
