// Bundles the data layer for plain Node, with the same native stand-in as in Jest.
const { mkdirSync, renameSync } = require("node:fs");
const path = require("node:path");
const esbuild = require("esbuild");

const root = path.join(__dirname, "../..");
const STUBS = {
  "react-native": "export const Platform = { OS: 'ios' };",
  "expo-crypto": "export { randomUUID } from 'node:crypto';",
  "./SQLiteDevToolsClient":
    "export const registerDatabaseForDevToolsAsync = () => {}, unregisterDatabaseForDevToolsAsync = () => {};",
};
const FILES = {
  "expo-sqlite": path.join(root, "node_modules/expo-sqlite/build/SQLiteDatabase.js"),
  "./ExpoSQLite": path.join(root, "tests/native/sqlite.js"),
};

const nativeEdge = {
  name: "native-edge",
  setup(build) {
    build.onResolve({ filter: /./ }, ({ path: name }) => {
      if (name in STUBS) return { path: name, namespace: "stub" };
      return name in FILES ? { path: FILES[name] } : undefined;
    });
    build.onLoad({ filter: /./, namespace: "stub" }, ({ path: name }) => ({ contents: STUBS[name] }));
  },
};

async function loadDataLayer() {
  const file = path.join(root, ".cache/data-layer.js");
  const draft = `${file}.${process.pid}`;
  mkdirSync(path.dirname(file), { recursive: true });
  await esbuild.build({
    entryPoints: [path.join(__dirname, "data-layer.js")],
    outfile: draft,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
    plugins: [nativeEdge],
  });
  renameSync(draft, file);
  return { file, dataLayer: require(file) };
}

module.exports = { loadDataLayer };
