import type {FakeServer} from '@veduta/app/testing/FakeServer';
import {ApiError} from '@veduta/domain/apiError';
import {type Scene, type SceneChanges, summarizeRecap} from '@veduta/domain/scene';
import {buildScene} from '@veduta/domain/testing/buildScene';

type FeedMarks = Pick<SceneChanges, 'purgedBefore' | 'signedOutAt'>;

/** The scene routes and their change feed, in memory. A job stays queued until a test updates it. */
export class FakeSceneApi {
  readonly scenes = new Map<string, Scene>();
  /** The scenes that have a record but no original. */
  readonly lostFileIds = new Set<string>();
  private changedIds: string[] = [];
  private epoch = 0;
  private marks: FeedMarks = {};

  constructor(server: FakeServer) {
    server.setHandler('POST /scenes', ({body}) => this.acceptJob(body));
    server.setHandler('GET /scenes/:id', ({id}) => this.scenes.get(id));
    server.setHandler('POST /scenes/:id/cancel', ({id}) => this.cancelJob(id));
    server.setHandler('DELETE /scenes/:id', ({id}) => this.deleteScene(id));
    server.setHandler('PUT /scenes/:id/favorite', ({id, body}) => (this.scenes.has(id) ? this.updateScene(id, body) : Promise.reject(new ApiError('not_found', 'No such scene'))));
    server.setHandler('POST /scenes/file-check', ({body}) => ({intactIds: body.sceneIds.filter(id => this.scenes.has(id) && !this.lostFileIds.has(id))}));
    server.setHandler('POST /places/names', () => ({places: [], landmarks: []}));
    server.setHandler('POST /purge', () => this.replaceScenes([]));
    server.setHandler('GET /devices/others', () => ({devices: []}));
    server.setHandler('DELETE /devices/me', () => this.replaceScenes([]));
    server.setHandler('GET /scenes/changes', ({query}) => this.listChanges(query));
  }

  putScene(scene: Scene) {
    this.scenes.set(scene.id, scene);
    this.changedIds.push(scene.id);
    return scene;
  }

  updateScene(id: string, changes: Partial<Scene>) {
    return this.putScene({...this.scenes.get(id)!, ...changes});
  }

  acceptJob({id, kind, expectedCost, quality = 'standard', parentSceneId = null, title, frames}) {
    const recapFields = frames && {frameCount: frames.length, recap: {title, ...summarizeRecap(frames.map(frame => this.scenes.get(frame.sceneId)))}};
    return this.putScene(buildScene({id, kind, quality, parentSceneId, status: 'queued', costCredits: expectedCost, ...recapFields}));
  }

  deleteScene(id: string) {
    this.scenes.delete(id);
    this.changedIds.push(id);
  }

  /** Restarts the feed, as a purge or a change of wallet or database does. */
  replaceScenes(scenes: Scene[], marks: FeedMarks = {}) {
    this.marks = marks;
    this.epoch += 1;
    this.changedIds = [];
    this.scenes.clear();
    scenes.forEach(scene => this.putScene(scene));
  }

  private cancelJob(id: string) {
    const scene = this.scenes.get(id);
    return scene?.status === 'queued' ? this.updateScene(id, {status: 'failed', failureReason: 'cancelled'}) : (scene ?? '');
  }

  private listChanges({cursor = '', limit}) {
    const [epoch, offset] = cursor.split('.');
    const isReset = epoch !== String(this.epoch);
    const start = isReset ? 0 : Number(offset);
    const ids = this.changedIds.slice(start, start + limit);
    const end = start + ids.length;
    return {
      scenes: ids.flatMap(id => this.scenes.get(id) ?? []),
      deletedIds: ids.filter(id => !this.scenes.has(id)),
      isReset,
      ...(isReset && this.marks),
      cursor: `${this.epoch}.${end}`,
      hasMore: end < this.changedIds.length,
    };
  }
}
