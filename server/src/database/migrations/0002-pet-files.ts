import { sql, type Kysely } from 'kysely';

const entryTable = (name: string, columns: string): string => `
create table ${name} (
  id text primary key,
  household_id text not null references households on delete cascade,
  change integer not null,
  pet_id text not null references pets on delete cascade,
  created_by text not null references users,
  ${columns}
);
create index ${name}_by_change on ${name} (household_id, change);
create index ${name}_by_pet on ${name} (pet_id)`;

const STATEMENTS = `
alter table users add column trial_ends_at text not null default '';
alter table users add column subscribed_until text;

alter table pets add column kind_name text;
alter table pets add column birth_date_is_approximate integer not null default 0;
alter table pets add column leg_band text;
alter table pets add column tattoo text;
alter table pets add column group_size integer;
alter table pets add column photo_key text;

${entryTable('weights', 'grams integer not null, measured_at text not null, note text')};

${entryTable(
  'symptoms',
  `type text not null, severity integer, duration_seconds integer, occurred_at text not null, note text,
  photo_keys text not null`,
)};

${entryTable(
  'documents',
  `category text not null, title text not null, mime_type text not null, size_bytes integer not null,
  storage_key text not null, uploaded_at text not null`,
)};

${entryTable('appointments', 'type text not null, title text not null, starts_at text not null, clinic text, notes text')};

create table deleted_entries (
  entry_table text not null,
  id text not null,
  household_id text not null references households on delete cascade,
  change integer not null,
  primary key (entry_table, id)
);
create index deleted_entries_by_change on deleted_entries (household_id, change)
`;

const WEEK = 7 * 24 * 60 * 60 * 1000;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  // Accounts made before there was a trial get theirs from now.
  await sql`update users set trial_ends_at = ${new Date(Date.now() + WEEK).toISOString()}`.execute(db);
}
