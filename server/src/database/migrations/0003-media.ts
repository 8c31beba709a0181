import { sql, type Kysely } from 'kysely';

// Deleting a record or a household leaves these rows behind with a null, which is how the sweep finds their files.
const STATEMENTS = `
create table media (
  file text primary key,
  key text unique,
  household_id text references households on delete set null,
  mime_type text not null,
  size_bytes integer not null,
  keep_until text
);
create index media_by_household on media (household_id, size_bytes);
create index media_by_keep_until on media (keep_until) where keep_until is not null;

create table media_uses (
  key text not null references media (key),
  pet_id text references pets on delete set null,
  symptom_id text references symptoms on delete set null,
  document_id text references documents on delete set null
);
create index media_uses_by_key on media_uses (key);
create index media_uses_by_pet on media_uses (pet_id) where pet_id is not null;
create index media_uses_by_symptom on media_uses (symptom_id) where symptom_id is not null;
create index media_uses_by_document on media_uses (document_id) where document_id is not null;
create index media_uses_ended on media_uses (key) where pet_id is null and symptom_id is null and document_id is null
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
