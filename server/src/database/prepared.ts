// Building a query costs several times what running it does, so the busy ones are built once.
import { remembered } from '@pet-care/core';
import type { Compilable, CompiledQuery, DialectAdapter, Kysely } from 'kysely';
import type { Tables } from './tables';

type Db = Kysely<Tables>;
/** It runs once, with stand-ins for the values. It may pass them to the query, and must not look at them. */
type Build<Values, Row> = (db: Db, values: Values) => Compilable<Row>;
type Run<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

class Slot {
  constructor(readonly name: string) {}
}

const SLOTS = new Proxy({}, { get: (_slots, name: string) => new Slot(name) });

export function prepared<Values, Row>(build: Build<Values, Row>): Run<Values, Row> {
  const built = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
  return async (db, values) => {
    const executor = db.getExecutor();
    let query = built.get(executor.adapter);
    if (!query) built.set(executor.adapter, (query = build(db, SLOTS as Values).compile()));
    const parameters = query.parameters.map((given) =>
      given instanceof Slot ? values[given.name as keyof Values] : given,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** One query for each of a few names, such as those of tables. */
export function preparedFor<Name extends string, Values, Row>(
  buildFor: (name: Name) => Build<Values, Row>,
): (name: Name) => Run<Values, Row> {
  const queries = new Map<Name, Run<Values, Row>>();
  return (name) => {
    if (!queries.has(name)) queries.set(name, prepared(buildFor(name)));
    return queries.get(name)!;
  };
}

/** A query whose condition is left open. It is built once for each function that supplies one. */
export function preparedWhere<Where, Condition, Row>(
  build: (db: Db, condition: (where: Where) => Condition) => Compilable<Row>,
): <Values>(db: Db, filter: (where: Where, values: Values) => Condition, values?: Values) => Promise<Row[]> {
  const queryFor = remembered((filter: (where: Where, values: never) => Condition) =>
    prepared((db, values: unknown) => build(db, (where) => filter(where, values as never))),
  );
  return (db, filter, values) => queryFor(filter)(db, values);
}
