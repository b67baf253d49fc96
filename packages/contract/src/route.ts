import type { z } from 'zod';

/** Who may call: anyone, a signed-in user, a user linked to a vendor, or an administrator. */
export type RouteAccess = 'public' | 'user' | 'vendor' | 'admin';

/** An answer that is a file and not JSON. */
export interface FileReply {
  mediaType: string;
}

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: RouteAccess;
  /** Stays open to an account whose deletion is pending. Every other private route refuses it. */
  whileLeaving?: true;
  /** Hashes a password, sends mail or renders a file, and so has a tighter rate limit. */
  costly?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Raises the body's size limit for this route. */
  maxBodyBytes?: number;
  reply: z.ZodType | FileReply;
}

export type RouteGroup = Record<string, RouteSpec>;

export type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** A request as the caller writes it. */
export type CallInput<Route extends RouteSpec> = {
  [Part in RequestPart & keyof Route as Part extends 'query' ? never : Part]: z.input<Route[Part]>;
} & (Route extends { query: z.ZodType } ? { query?: z.input<Route['query']> } : unknown) & {
    signal?: AbortSignal;
  };

/** An answer as the caller receives it. */
export type CallReply<Route extends RouteSpec> = Route['reply'] extends z.ZodType
  ? z.output<Route['reply']>
  : Uint8Array;

export function isFileReply(reply: RouteSpec['reply']): reply is FileReply {
  return 'mediaType' in reply;
}
