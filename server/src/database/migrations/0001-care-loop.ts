import { sql, type Kysely } from 'kysely';

// Plain SQL that SQLite and PostgreSQL read alike.
const STATEMENTS = `
create table meta (key text primary key, value text not null);

create table users (
  id text primary key,
  issuer text not null,
  subject text not null,
  email text not null,
  display_name text not null,
  created_at text not null,
  invite_guesses integer not null default 0,
  invite_guesses_since text not null default '',
  unique (issuer, subject)
);

create table sessions (
  token_hash text primary key,
  user_id text not null references users on delete cascade,
  expires_at text not null
);

create table households (
  id text primary key,
  name text not null,
  owner_id text not null references users,
  time_zone text not null,
  created_at text not null,
  change integer not null
);

create table invites (
  household_id text primary key references households on delete cascade,
  code text not null unique,
  role text not null,
  expires_at text not null
);

create table memberships (
  household_id text not null references households on delete cascade,
  user_id text not null references users,
  role text not null,
  joined_at text not null,
  left_at text,
  primary key (household_id, user_id)
);
create index memberships_by_user on memberships (user_id);

create table pets (
  id text primary key,
  household_id text not null references households on delete cascade,
  change integer not null,
  name text not null,
  species text not null,
  kind text,
  breed text,
  birth_date text,
  sex text,
  microchip_id text,
  allergies text not null,
  notes text,
  archived integer not null
);
create index pets_by_change on pets (household_id, change);

create table deleted_pets (
  id text primary key,
  household_id text not null references households on delete cascade,
  change integer not null
);
create index deleted_pets_by_change on deleted_pets (household_id, change);

create table medications (
  id text primary key,
  household_id text not null references households on delete cascade,
  change integer not null,
  pet_id text not null references pets on delete cascade,
  name text not null,
  unit text not null,
  stock bigint not null check (stock >= 0),
  counted_at text,
  deleted_at text
);
create index medications_by_change on medications (household_id, change);
create index medications_by_pet on medications (pet_id);

create table stock_changes (
  id text primary key,
  medication_id text not null references medications on delete cascade,
  cause text not null,
  amount bigint not null,
  happened_at text not null,
  user_id text not null references users
);
create index stock_changes_by_time on stock_changes (medication_id, happened_at);

create table tasks (
  id text primary key,
  household_id text not null references households on delete cascade,
  change integer not null,
  pet_id text not null references pets on delete cascade,
  type text not null,
  title text not null,
  instructions text,
  persistent integer not null,
  nag_minutes integer not null,
  min_gap_minutes integer,
  max_per_day integer,
  deleted_at text
);
create index tasks_by_change on tasks (household_id, change);
create index tasks_by_pet on tasks (pet_id);

create table task_revisions (
  task_id text not null references tasks on delete cascade,
  position integer not null,
  effective_at text not null,
  time_zone text not null,
  schedule text not null,
  slot_ids text not null,
  primary key (task_id, position)
);

create table doses (
  id text primary key,
  household_id text not null references households on delete cascade,
  change integer not null,
  task_id text not null references tasks on delete cascade,
  date text not null,
  scheduled_at text not null,
  title text not null,
  amount integer not null,
  medication_id text references medications on delete cascade,
  given_at text,
  active_at text not null,
  has_open_report integer not null
);
create index doses_by_change on doses (household_id, change);
create index doses_by_date on doses (task_id, date);
create index doses_by_giving on doses (task_id, given_at);
create index doses_by_activity on doses (task_id, active_at);
create index doses_by_medication on doses (medication_id, active_at);
create index doses_recorded_twice on doses (household_id) where has_open_report = 1;

create table dose_actions (
  dose_id text not null references doses on delete cascade,
  id text not null,
  position integer not null,
  kind text not null,
  user_id text not null references users,
  acted_at text not null,
  given_at text,
  snooze_until text,
  note text,
  stock_taken integer,
  close_to text,
  undone_by text references users,
  undone_at text,
  settled_by text references users,
  settled_at text,
  verdict text,
  primary key (dose_id, id),
  unique (dose_id, position)
);

create table receipts (
  user_id text not null references users on delete cascade,
  key text not null,
  household_id text not null references households on delete cascade,
  pet_id text references pets on delete cascade,
  change integer not null,
  fingerprint text not null,
  reply text not null,
  created_at text not null,
  primary key (user_id, key)
);
create index receipts_by_change on receipts (household_id, user_id, change);
create index receipts_by_pet on receipts (pet_id)
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
