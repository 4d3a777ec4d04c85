import { extendIdleTimeout } from "./extendIdleTimeout.js";

/**
 * Runs `load(tx)` unless the bundled data set `name` is already in the database.
 * A process that starts at the same time waits for the commit.
 */
export const loadOnce = ({ db, log }, name, load) =>
  db.transaction(async (tx) => {
    const { rowCount } = await tx.query(
      "INSERT INTO loaded_data_sets VALUES ($1) ON CONFLICT DO NOTHING",
      [name],
    );
    if (rowCount === 0) return;
    await extendIdleTimeout(tx);
    await load(tx);
    log.info({ dataSet: name }, "data set loaded");
  });
