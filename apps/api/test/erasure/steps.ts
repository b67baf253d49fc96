/** What the erasure tests do to a server and ask of it. */
export function erasureSteps(server) {
  return {
    leave: ({ api, password }) => api.requestDeletion({ body: { password } }),
    signIn: async ({ email, password }) =>
      server.caller((await server.guest.signIn({ body: { email, password } })).token),
    rowsOf: (user) => server.sql('select * from users where id = $1', [user.id]),
    subjectsTo: async (user) => (await server.mailTo(user.email)).map((mail) => mail.subject),
    async after(milliseconds) {
      server.clock.advance(milliseconds);
      await server.workers.runRecurring();
      await server.workers.drain();
    },
    async tablesHolding(...needles) {
      const tables = await server.sql(
        `select format('%I.%I', schemaname, tablename) as name from pg_tables
         where schemaname not in ('pg_catalog', 'information_schema')`,
      );
      const holding = [];
      for (const { name } of tables) {
        const rows = await server.sql(`select 1 from ${name} t where t::text ~* $1`, [
          needles.join('|'),
        ]);
        if (rows.length > 0) holding.push(name);
      }
      return holding;
    },
  };
}
