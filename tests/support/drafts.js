// Drafts as a form would hand them to the data layer.
const eggs = (collectedAt, good, more) => ({ collectedAt, good, cracked: 0, broken: 0, note: null, ...more });

const birds = (type, occurredAt, females, more) => ({
  type,
  occurredAt,
  females,
  males: 0,
  unitPriceCents: null,
  note: null,
  recordInFinance: false,
  ...more,
});

const trade = (type, occurredAt, females, unitPriceCents) =>
  birds(type, occurredAt, females, { unitPriceCents, recordInFinance: true });

const money = (date, amountCents, more) => ({
  kind: "expense",
  category: "feed",
  amountCents,
  date,
  description: null,
  repeat: "none",
  occurrences: 1,
  ...more,
});

module.exports = { birds, eggs, money, trade };
