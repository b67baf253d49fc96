import type { RouteSpec } from '@tajhiz/contract';
import { actorHolding, type Actor } from '../accounts/sessions';
import type { Services } from '../services';
import { Refusal } from './refusal';

/** Decides who may call a private route. It runs before the body is read. */
export async function admit(
  services: Services,
  route: RouteSpec,
  authorization = '',
): Promise<Actor> {
  const token = /^bearer (\S+)$/i.exec(authorization)?.[1];
  const actor = token && (await actorHolding(services, token));
  if (!actor) throw new Refusal('session_gone');
  if (actor.leaving && !route.whileLeaving) throw new Refusal('deletion_pending');
  if (route.access === 'vendor' && actor.vendorId === null) throw new Refusal('forbidden');
  if (route.access === 'admin' && !actor.isAdmin) throw new Refusal('forbidden');
  return actor;
}
