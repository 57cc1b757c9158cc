import type { Role } from '@fmm/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';
import type { JsonSchema } from '../openapi/json-schema';
import { HttpError, validated } from './errors';

declare module 'fastify' {
  /** What a route checks and what `/openapi.json` says of it. `body`, `querystring` and `params` are Yup schemas. */
  interface FastifySchema {
    summary: string;
    /** Markdown, for what the summary and the fields leave unsaid. */
    description?: string;
    /** Who may call it: anyone, anyone who is signed in, or the members in these roles. */
    access: 'anyone' | 'session' | readonly Role[];
    /** The parts of a multipart form, apart from its `file`. They are streamed, so the handler checks them. */
    form?: AnyObjectSchema;
    /** The JSON that it answers, or the media type of anything else. Fastify's `response` would filter the reply. */
    reply: JsonSchema | `${string}/${string}`;
  }
}

interface YupTypes extends FastifyTypeProvider {
  validator: this['schema'] extends AnyObjectSchema ? InferType<this['schema']> : unknown;
}

/** A server whose handlers get their requests' types from the routes' schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  YupTypes
>;

export function checkRequestsWithYup(app: FastifyInstance): void {
  app.setValidatorCompiler<AnyObjectSchema>(({ schema }) => (input) => {
    try {
      return { value: validated(schema, input) };
    } catch (error) {
      // Fastify turns whatever a validator throws into a 500.
      if (error instanceof HttpError) return { error };
      throw error;
    }
  });
}
