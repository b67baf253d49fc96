import type { RequestPart, RouteAccess, RouteGroup, RouteSpec } from '@tajhiz/contract';
import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Actor } from '../accounts/sessions';
import type { Services } from '../services';
import type { ReadyJson } from './readyJson';

/** What a route with a file for an answer returns. */
export interface ServedFile {
  bytes: Uint8Array | Readable;
  /** Makes it a download of this name. */
  name?: string;
  /** Its address changes whenever its content does, so anyone may cache it for good. */
  immutable?: true;
}

type ActorFor<Access extends RouteAccess> = Access extends 'public'
  ? unknown
  : { actor: Access extends 'vendor' ? Actor & { vendorId: string } : Actor };

/** A request once its caller is allowed and its parts are valid. */
type CheckedRequest<Route extends RouteSpec> = {
  [Part in RequestPart & keyof Route]: z.output<Route[Part]>;
} & ActorFor<Route['access']> & { ip: string };

type Answer<Route extends RouteSpec> = Route['reply'] extends z.ZodType
  ? z.input<Route['reply']> | (Route['access'] extends 'public' ? ReadyJson : never)
  : ServedFile;

/** One function for each route of a group, so that a route without one does not compile. */
export type HandlersFor<Group extends RouteGroup> = {
  [Name in keyof Group]: (
    request: CheckedRequest<Group[Name]>,
    services: Services,
  ) => Promise<Answer<Group[Name]>>;
};
