// Records in the backup format, with the fields that a test does not care about filled in.
const stored = (at) => ({ id: crypto.randomUUID(), createdAt: at, updatedAt: at });

const collection = (collectedAt, good, more) => ({
  ...stored(collectedAt),
  collectedAt,
  good,
  cracked: 0,
  broken: 0,
  note: null,
  ...more,
});

const event = (type, occurredAt, females, males = 0, more) => ({
  ...stored(occurredAt),
  type,
  occurredAt,
  females,
  males,
  unitPriceCents: null,
  financeEntryId: null,
  note: null,
  ...more,
});

const entry = (kind, date, amountCents, more) => ({
  ...stored(`${date}T12:00:00-03:00`),
  kind,
  category: "other",
  amountCents,
  date,
  description: null,
  seriesId: null,
  flockEventId: null,
  ...more,
});

const reminder = (more) => ({
  id: crypto.randomUUID(),
  title: "Feed",
  taskType: "feeding",
  time: "07:00",
  recurrence: "daily",
  weekday: null,
  monthDay: null,
  startDate: "2026-01-01",
  enabled: true,
  ...more,
});

module.exports = { collection, entry, event, reminder };
