import path from 'node:path';

/** The files that the build writes beside the bundle, and that the release entry reads. */
export function getReleaseAssetPaths(releaseDirectory: string): {gazetteerPath: string; pageScriptPath: string} {
  return {gazetteerPath: path.join(releaseDirectory, 'assets/gazetteer.bin'), pageScriptPath: path.join(releaseDirectory, 'assets/painterPage.js')};
}
