// Expo's command line, kept off the network: it would otherwise send telemetry and ask for an account.
const { execFileSync } = require("node:child_process");
const path = require("node:path");

const root = path.join(__dirname, "..");

function expo(args, { env, ...options } = {}) {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: root,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    ...options,
  });
}

function exportApp(platform, folder = `dist/${platform}`, env = {}) {
  expo(["export", "--platform", platform, "--output-dir", folder], {
    env: { NODE_ENV: "production", ...env },
  });
  return path.join(root, folder);
}

module.exports = { expo, exportApp };

if (require.main === module) expo(process.argv.slice(2));
