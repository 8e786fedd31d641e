import {sql} from 'drizzle-orm';
import {bigint, boolean, doublePrecision, index, integer, json, jsonb, pgSequence, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import type {Brief} from '@veduta/domain/brief';
import type {SceneCrops, SceneTextOverlays} from '@veduta/domain/framing';
import type {Place} from '@veduta/domain/place';
import {FAILURE_REASONS, type RecapSummary, SCENE_STATUSES, type SceneWeather} from '@veduta/domain/scene';
import {QUALITIES, SCENE_EVENTS, SCENE_KINDS, STYLES, VIEWS} from '@veduta/domain/sceneOptions';
import type {RecapRequest} from '@veduta/domain/sceneRequest';
import {wallets} from '@veduta/server/credits/tables';
import {createTimestampColumn} from '@veduta/server/database/columns';
import {devices} from '@veduta/server/devices/tables';

export const sceneRevisions = pgSequence('scene_revisions');

/** Every change that a client can see takes a revision under the wallet's lock, so a wallet's revisions rise in commit order. */
export const NEXT_REVISION = sql<number>`nextval('scene_revisions')`;

/** Matches scenes whose job has not ended. The values are literals, so that PostgreSQL uses the partial index. */
export const HAS_OPEN_JOB = sql`status in ('queued', 'running')`;

export const PLACE_ID = sql<string>`(place ->> 'id')`;

export const scenes = pgTable(
  'scenes',
  {
    id: uuid().primaryKey(),
    walletId: uuid()
      .notNull()
      .references(() => wallets.id),
    /** Orders scenes that have the same `createdAt`. */
    sequenceNumber: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity({name: 'scenes_sequence_number_seq'}),
    revision: bigint({mode: 'number'}).notNull().default(NEXT_REVISION),
    kind: text({enum: SCENE_KINDS}).notNull(),
    /** Has no foreign key, because a video outlives its parent. */
    parentSceneId: uuid(),
    /** The `localTime` of a video's parent. */
    parentLocalTime: text(),
    status: text({enum: SCENE_STATUSES}).notNull().default('queued'),
    failureReason: text({enum: FAILURE_REASONS}),
    place: jsonb().$type<Place>().notNull(),
    style: text({enum: STYLES}).notNull(),
    view: text({enum: VIEWS}).notNull().default('town'),
    quality: text({enum: QUALITIES}).notNull(),
    weather: jsonb().$type<SceneWeather>().notNull(),
    event: text({enum: SCENE_EVENTS}),
    prompt: text().notNull(),
    landmarks: jsonb().$type<string[]>().notNull(),
    landmarkIds: jsonb().$type<string[]>().notNull().default([]),
    frameCount: integer(),
    /** Null for a recap of release 1.0. */
    recapSummary: jsonb().$type<RecapSummary>(),
    isFavorite: boolean().notNull().default(false),
    costCredits: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** `createdAt` with the UTC offset of `place`. */
    localTime: text().notNull(),
    /** When a restore moved the scene into its wallet. */
    movedAt: createTimestampColumn(),
    expectedWaitSeconds: integer().notNull().default(0),
    deadline: createTimestampColumn().notNull(),
    /** When the worker last reported that it was running the job. */
    heartbeatAt: createTimestampColumn(),

    /** The painter's input for an image or a video. A video has its own copy of its parent's. Read it through `storedBriefSchema`. */
    brief: jsonb().$type<Brief>(),
    layout: json(),
    /** The painter's input for a recap, removed when the job ends. */
    recap: jsonb().$type<Pick<RecapRequest, 'title' | 'frames'>>(),

    originalByteCount: integer(),
    inks: jsonb().$type<SceneTextOverlays>(),
    /** Null for a scene of release 1.0. */
    crops: jsonb().$type<SceneCrops>(),
    durationSeconds: doublePrecision(),
  },
  table => [
    index('scenes_page_index').on(table.walletId, table.createdAt, table.sequenceNumber),
    index('scenes_place_index').on(table.walletId, PLACE_ID, table.sequenceNumber),
    index('scenes_revision_index').on(table.walletId, table.revision),
    index('scenes_open_job_index').on(table.deadline).where(HAS_OPEN_JOB),
  ],
);
export type SceneRow = typeof scenes.$inferSelect;

/** The columns of a new scene that follow from its request. */
export type SceneDraft = Pick<SceneRow, 'id' | 'kind' | 'place' | 'style' | 'view' | 'quality' | 'weather' | 'prompt' | 'landmarks' | 'landmarkIds'> &
  Partial<Pick<SceneRow, 'localTime' | 'parentSceneId' | 'parentLocalTime' | 'brief' | 'layout' | 'recap' | 'recapSummary' | 'frameCount'>>;

/** Tombstones of removed scenes, so that a late or repeated request cannot hold credits again. */
export const deletedScenes = pgTable(
  'deleted_scenes',
  {
    id: uuid().primaryKey(),
    /** The wallet whose change feed reports the deletion. A purge sets it to null. */
    walletId: uuid().references(() => wallets.id),
    revision: bigint({mode: 'number'}).notNull().default(NEXT_REVISION),
  },
  table => [index('deleted_scenes_revision_index').on(table.walletId, table.revision)],
);

/** Completed purges, so that a repeated request does not remove newer scenes. The client chooses `id`, so it is unique only per device. */
export const purges = pgTable(
  'purges',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id),
    id: uuid().notNull(),
  },
  table => [primaryKey({name: 'purges_pkey', columns: [table.deviceId, table.id]})],
);
