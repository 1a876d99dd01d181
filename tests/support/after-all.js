const { rmSync } = require("node:fs");

module.exports = () => rmSync(process.env.QUAIL_SCRATCH, { recursive: true, force: true });
