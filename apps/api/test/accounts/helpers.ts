import { mailedCode } from '../support';

/** 'ok', or the code of the refusal. */
export const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    (failure) => failure.code,
  );

/** Makes calls in parallel and counts their outcomes. */
export async function tally(times, call) {
  const outcomes = await Promise.all(Array.from({ length: times }, (_, n) => outcomeOf(call(n))));
  const counts = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export async function signInCode(server, email) {
  await server.guest.sendSignInCode({ body: { email } });
  return mailedCode(server, email);
}

export const anotherCode = (code) => (code === '000000' ? '000001' : '000000');
