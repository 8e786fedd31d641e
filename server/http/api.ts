import type {FastifyBaseLogger, FastifyInstance, RawReplyDefaultExpression, RawRequestDefaultExpression, RawServerDefault} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

declare module 'fastify' {
  interface FastifyRequest {
    /** The authenticated device. Empty on a public route. */
    deviceId: string;
    /** The `code` of the error response, for the access log. */
    errorCode: string | undefined;
  }

  interface FastifyContextConfig {
    /** Routes require a bearer token unless this is true. */
    isPublic?: boolean;
    /** A public route that no rate limit can refuse or delay. */
    isUnlimited?: boolean;
    /** While the database is unreachable, the route accepts any bearer token, and `deviceId` is empty. */
    worksWithoutDatabase?: boolean;
  }
}

/** A Fastify instance whose routes are validated and typed by zod schemas. */
export type Api = FastifyInstance<RawServerDefault, RawRequestDefaultExpression, RawReplyDefaultExpression, FastifyBaseLogger, ZodTypeProvider>;

export const noContentSchema = z.undefined().describe('No content');
