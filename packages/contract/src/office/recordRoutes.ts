import { z } from 'zod';
import { idParams } from '../fields';
import { pageOf } from '../replies';
import { savedReply } from './fields';

type AdminRoute<Parts> = { path: string; summary: string; access: 'admin' } & Parts;
type ById = { params: typeof idParams };
type Saving<Body> = { body: Body; reply: typeof savedReply };

const partialTotal = {
  totalIsPartial: z.boolean().optional().meta({
    description: 'A search with many matches stopped counting, at least a row past the page',
  }),
};

export function listRoute<Query extends z.ZodType, Item extends z.ZodType>(
  collection: string,
  query: Query,
  item: Item,
): AdminRoute<{
  method: 'GET';
  query: Query;
  reply: z.ZodObject<ReturnType<typeof pageOf<Item>>['shape'] & typeof partialTotal>;
}> {
  const [path, summary] = [`/admin/${collection}`, `Searches the ${collection}`];
  return {
    method: 'GET',
    path,
    summary,
    access: 'admin',
    query,
    reply: pageOf(item).extend(partialTotal),
  };
}

export function readRoute<Reply extends z.ZodType>(
  collection: string,
  reply: Reply,
): AdminRoute<{ method: 'GET'; reply: Reply } & ById> {
  const [path, summary] = [`/admin/${collection}/:id`, `One of the ${collection}`];
  return { method: 'GET', path, summary, access: 'admin', params: idParams, reply };
}

export function addRoute<Body extends z.ZodType>(
  collection: string,
  body: Body,
): AdminRoute<{ method: 'POST' } & Saving<Body>> {
  const [path, summary] = [`/admin/${collection}`, `Adds to the ${collection}`];
  return { method: 'POST', path, summary, access: 'admin', body, reply: savedReply };
}

export function editRoute<Body extends z.ZodType>(
  collection: string,
  body: Body,
): AdminRoute<{ method: 'PUT' } & Saving<Body> & ById> {
  const [path, summary] = [`/admin/${collection}/:id`, `Changes one of the ${collection}`];
  return {
    method: 'PUT',
    path,
    summary,
    access: 'admin',
    params: idParams,
    body,
    reply: savedReply,
  };
}
