// Columns are snake_case in the database and camelCase in code.
import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/** Renames in queries only. Each engine names its rows as it makes them, which spares copying every one. */
export class SnakeCaseQueries extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return result;
  }
}

export const fieldNames = (columns: { name: string }[]): string[] =>
  columns.map(({ name }) => name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase()));

export function namedRows(names: string[], rows: unknown[][]): UnknownRow[] {
  return rows.map((values) => {
    const row: UnknownRow = {};
    for (let index = 0; index < names.length; index++) row[names[index]!] = values[index];
    return row;
  });
}
