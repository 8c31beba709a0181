import { sql, type Kysely } from 'kysely';

const STATEMENTS = `
create table request_counts (
  minute text not null,
  caller text not null,
  requests integer not null,
  primary key (minute, caller)
);

create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);
create index receipts_by_age on receipts (created_at)
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
