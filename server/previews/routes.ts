import {secondsInHour} from 'date-fns/constants';

import {previewQuerySchema} from '@veduta/domain/preview';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {QueueFullError} from '@veduta/server/jobs/capacity';
import {listLivePainterVersions} from '@veduta/server/jobs/runnerRegistry';
import {getClientAddress} from '@veduta/server/limits/clientAddress';
import {createRateLimit} from '@veduta/server/limits/rateLimit';
import {enqueuePreview, getPreviewKey, readPreview} from '@veduta/server/previews/previewCache';
import {resolvePreviewSubject} from '@veduta/server/previews/previewSubject';

const POLL_INTERVAL_SECONDS = 1;

export function registerPreviewRoutes(api: Api, context: ApiContext): void {
  const {atlas, clock, database, metrics, settings} = context;
  const drawingLimit = createRateLimit(database, {name: 'new previews per address', limit: settings.MAX_NEW_PREVIEWS_PER_ADDRESS_PER_HOUR, windowSeconds: secondsInHour});
  const schema = {
    operationId: 'getPreview',
    summary: 'Get a free, small WebP of a town or a landmark, or 202 while it is drawn',
    tags: ['previews'],
    querystring: previewQuerySchema,
  };

  api.get('/previews', {schema}, async (request, reply) => {
    const subject = resolvePreviewSubject(atlas, request.query, clock.now());
    const [preview, liveVersions] = await Promise.all([readPreview(context, getPreviewKey(subject)), listLivePainterVersions(database)]);
    const isOutdated = liveVersions.length > 0 && !liveVersions.includes(preview?.painterVersion ?? '');
    if (preview?.image && !isOutdated) {
      metrics.cacheLookups.inc({cache: 'preview', result: 'hit'});
      return reply.type('image/webp').send(preview.image);
    }

    if (liveVersions.length === 0) {
      throw new QueueFullError('No worker is running.');
    }
    if (!preview?.isQueued) {
      metrics.cacheLookups.inc({cache: 'preview', result: 'miss'});
      await drawingLimit.consumePoints(getClientAddress(request));
      await enqueuePreview(context, subject, liveVersions);
    }
    return reply.code(202).header('retry-after', POLL_INTERVAL_SECONDS).send();
  });
}
