// Writes through the data layer until it is killed, and prints each write's label once it is confirmed.
const { writeSync } = require("node:fs");
const path = require("node:path");
const { eggs, money, trade } = require("./drafts");

const data = require(process.env.QUAIL_DATA_LAYER);
const [file, round] = process.argv.slice(2);
const MOST_WRITES = 5000;
const AT = "2026-05-01T08:00:00-03:00";

const WRITES = {
  eggs: (sql, note) => data.saveCollection(sql, eggs(AT, 30, { note }), new Date()),
  pair: (sql, note) => data.saveEvent(sql, { ...trade("purchase", AT, 2, 300), note }, new Date()),
  series: (sql, description) =>
    data.saveEntry(
      sql,
      money("2026-05-01", 5, { description, repeat: "weekly", occurrences: 24 }),
      new Date(),
    ),
};

async function main() {
  const database = data.createDatabase(() => path.relative(data.defaultDatabaseDirectory, file));
  for (let count = 0; count < MOST_WRITES; count++) {
    const [kind, write] = Object.entries(WRITES)[count % 3];
    const label = `${kind} ${round}.${count}`;
    await database.write((sql) => write(sql, label));
    writeSync(1, `${label}\n`);
  }
}

main();
