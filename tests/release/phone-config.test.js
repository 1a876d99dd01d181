import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { expo } from "../../scripts/expo";

const root = path.join(__dirname, "../..");

let config, manifest;
beforeAll(() => {
  config = JSON.parse(expo(["config", "--type", "introspect", "--json"], { stdio: "pipe" }));
  manifest = config._internal.modResults.android.manifest.manifest;
});

function permissions(removed) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();
}

test("a release asks for exact alarms and vibration, and removes the network, storage and overlay permissions", () => {
  expect(permissions(false)).toEqual(["SCHEDULE_EXACT_ALARM", "USE_EXACT_ALARM", "VIBRATE"]);
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "RECEIVE",
    ]),
  );
});

test("Android makes no cloud backup, and iOS has no push entitlement or background mode", () => {
  const { entitlements, infoPlist } = config._internal.modResults.ios;
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(entitlements).toEqual({});
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test("in the generated Android project, only the debug builds may use the network", () => {
  const copy = mkdtempSync(path.join(process.env.QUAIL_SCRATCH, "prebuild-"));
  for (const name of ["app.config.js", "package.json", "assets", "plugins"])
    cpSync(path.join(root, name), path.join(copy, name), { recursive: true });
  symlinkSync(path.join(root, "node_modules"), path.join(copy, "node_modules"));
  expo(["prebuild", "--platform", "android", "--no-install"], { cwd: copy, stdio: "pipe" });

  const internetIn = (variant) =>
    readFileSync(path.join(copy, "android/app/src", variant, "AndroidManifest.xml"), "utf8").match(
      /<uses-permission [^>]*INTERNET[^>]*>/,
    )[0];
  expect(internetIn("main")).toContain('tools:node="remove"');
  for (const variant of ["debug", "debugOptimized"]) expect(internetIn(variant)).not.toContain("remove");
});

test("every dependency is imported, named in the config, or needed by one that is", () => {
  const { dependencies } = require("../../package.json");
  const sources = ["index.ts", "app.config.js", "metro.config.js", "app", "components", "hooks", "lib"];
  const code = execFileSync("grep", ["-rh", "", ...sources], { cwd: root, encoding: "utf8" });
  const direct = Object.keys(dependencies).filter(
    (name) => code.includes(`"${name}"`) || code.includes(`"${name}/`),
  );
  const peers = direct.flatMap((name) =>
    Object.keys(
      JSON.parse(readFileSync(path.join(root, "node_modules", name, "package.json"))).peerDependencies ?? {},
    ),
  );
  expect(Object.keys(dependencies).filter((name) => !direct.includes(name) && !peers.includes(name))).toEqual(
    [],
  );
});
