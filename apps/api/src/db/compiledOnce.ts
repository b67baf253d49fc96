import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import { kyselyOver } from './dialect';
import type { Sql } from './transaction';

type Slots<Values> = { [Name in keyof Values]-?: RawBuilder<Values[Name]> };

class Slot {
  constructor(readonly name: string | symbol) {}
}

const slots = new Proxy(
  {},
  {
    get: (_, name) => sql.val(new Slot(name)),
    ownKeys() {
      throw new Error('Stand-ins cannot be spread: take each by its name');
    },
  },
);
const builder = kyselyOver(() => Promise.reject(new Error('This query is only to be compiled')));

/**
 * A statement of a busy route, which is built and compiled at its first use and not for each request.
 * `build` gets a stand-in for each value, to put where that value goes.
 */
export function compiledOnce<Values extends object, Row = never>(
  build: (values: Slots<Values>, db: Sql) => { compile(db: Sql): CompiledQuery<Row> },
): (on: Sql, values: Values) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (on, values) => {
    compiled ??= build(slots as Slots<Values>, builder).compile(builder);
    const parameters = compiled.parameters.map((parameter): unknown =>
      parameter instanceof Slot ? Reflect.get(values, parameter.name) : parameter,
    );
    return (await on.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
