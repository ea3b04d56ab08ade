import { CameraImageParams, CameraImageQuery, Refusal } from '@dockward/core';
import { z } from 'zod';

import type { CameraCache } from './cache';
import type { Api } from '../http/api';
import { PREBUILT_ROUTE } from '../http/prebuilt';

const IMMUTABLE = 'public, max-age=600, immutable';

export function registerImageRoute(api: Api, cache: CameraCache): void {
  const schema = {
    description: 'The latest JPEG image of a camera.',
    params: CameraImageParams,
    querystring: CameraImageQuery,
    response: {
      200: { content: { 'image/jpeg': { schema: z.unknown().meta({ type: 'string', format: 'binary' }) } } },
      304: z.undefined(),
    },
  };

  api.get('/cameras/:id/image', { ...PREBUILT_ROUTE, schema }, (request, reply) => {
    const camera = cache.getCamera(request.params.id);
    if (!camera) throw new Refusal('not_found', 'No such camera.');
    if (!camera.image) throw new Refusal('unavailable', 'The operator has not supplied an image for this camera.');

    const { jpeg, version } = camera.image;
    const etag = `"${version}"`;
    // A superseded `v` gets the latest image, which must not be cached under that URL.
    reply.headers({ etag, 'cache-control': request.query.v === version ? IMMUTABLE : 'no-cache' });
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    return reply.type('image/jpeg').header('x-content-type-options', 'nosniff').send(jpeg);
  });
}
