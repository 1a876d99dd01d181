// Photographs the web build, holding the sample farm, into the README's strip.
const path = require("node:path");
const { now } = require("../tests/fixtures/season.figures.json");
const season = require("../tests/fixtures/season.json");
const { databaseBytes } = require("../tests/support/farm-file");
const { loadDataLayer } = require("../tests/support/load-data-layer");
const { serveSite } = require("../tests/support/site");
const { launchChromium } = require("./chromium");

const [WIDTH, HEIGHT, GAP] = [360, 720, 16];

async function main() {
  const [browser, site, { dataLayer }] = await Promise.all([launchChromium(), serveSite(), loadDataLayer()]);
  const page = await browser.newPage({
    viewport: { width: WIDTH, height: HEIGHT },
    deviceScaleFactor: 2,
    timezoneId: "America/Sao_Paulo",
    locale: "en-US",
  });
  await page.clock.setFixedTime(new Date(now));
  await site.plant(page, await databaseBytes(dataLayer, season));
  await page.goto(site.url);

  const shots = [];
  async function shoot() {
    await page.waitForTimeout(1000);
    shots.push(
      `<img width="${WIDTH}" src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`,
    );
  }

  await shoot();
  await page.getByRole("button", { name: "Log eggs" }).click();
  await page.getByLabel("Good", { exact: true }).fill("32");
  await shoot();
  await page.getByRole("button", { name: "Save" }).click();
  await shoot();
  await page.getByRole("status").waitFor({ state: "detached" });
  await page.emulateMedia({ colorScheme: "dark" });
  for (const tab of ["flock", "finance"]) {
    await page.getByTestId(`tab.${tab}`).click();
    await shoot();
  }

  const strip = await browser.newPage({
    viewport: { width: shots.length * (WIDTH + GAP) - GAP, height: HEIGHT },
  });
  await strip.setContent(
    `<style>body { margin: 0; display: flex; gap: ${GAP}px } img { border-radius: 20px; outline: 1px solid #888; outline-offset: -1px }</style>${shots.join("")}`,
  );
  await strip.screenshot({ path: path.join(__dirname, "../docs/screens.png"), omitBackground: true });
  await browser.close();
  site.close();
}

main();
