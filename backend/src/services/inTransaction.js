/** Runs `work` with a context whose `db` is one database transaction. */
export const inTransaction = (ctx, work) => ctx.db.transaction((db) => work({ ...ctx, db }));
