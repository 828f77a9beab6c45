import type { RealServer } from './realServer';

// Found through the catalogue, so that a table added later is looked at too.
const EVERY_ROW = `
  create function pg_temp.every_row() returns setof text language plpgsql as $$
  declare name text;
  begin
    for name in select format('%I.%I', schemaname, tablename) from pg_tables
      where schemaname = 'public' or (schemaname = 'pgboss' and tablename in ('job', 'archive'))
    loop
      return query execute format('select %L || '' '' || t::text from %s t', name, name);
    end loop;
  end $$;
  select pg_temp.every_row() as text`;

/** Each row as its table's name and its values. */
export async function everyRow(server: RealServer): Promise<string[]> {
  return (await server.sql(EVERY_ROW)).map(row => String(row.text));
}

/** Every file and row but the count of codes per client, which is no account's. */
export async function leftovers(server: RealServer): Promise<string[]> {
  const files = server.photoFiles();
  const rows = await everyRow(server);
  return [
    ...files,
    ...rows.filter(row => !row.startsWith('public.rate_limits (client:')),
  ];
}
