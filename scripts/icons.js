// Draws the quail-egg icon in each form that the phones ask for, into assets/.
const path = require("node:path");
const { launchChromium } = require("./chromium");

const GREEN = "#117d39";
const SHELL = "M50 6C70 6 84 38 84 60C84 81 69 94 50 94C31 94 16 81 16 60C16 38 30 6 50 6Z";
const SPECKLES = [
  "M52 19c5-3 12 1 12 7s-4 8-8 7-9-10-4-14Z",
  "M28 42c3-6 11-7 14-2s2 7 3 11-5 8-11 6-9-9-6-15Z",
  "M59 56c4-5 13-5 16 1s-1 9-2 13-8 7-12 3-6-12-2-17Z",
  "M37 73c3-3 9-2 10 2s-1 8-5 8-8-7-5-10Z",
].map((outline) => `<path d="${outline}"/>`);
const DOTS = [
  [41, 25, 2.4],
  [68, 43, 3],
  [55, 44, 1.8],
  [27, 66, 2.4],
  [57, 84, 2.2],
  [49, 63, 1.6],
].map(([x, y, r]) => `<circle cx="${x}" cy="${y}" r="${r}"/>`);
const MARKS = [...SPECKLES, ...DOTS].join("");

const colouredEgg = `<path d="${SHELL}" fill="#f8efdc"/><g fill="#5a3a1c">${MARKS}</g>`;
const whiteEgg = `<mask id="holes"><path d="${SHELL}" fill="#fff"/>${MARKS}</mask><path d="${SHELL}" fill="#fff" mask="url(#holes)"/>`;
const scaled = (egg, scale) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${egg}</g>`;
const square = (fill) => `<rect width="100" height="100" fill="${fill}"/>`;
const badge = `<circle cx="50" cy="50" r="50" fill="${GREEN}"/>${scaled(colouredEgg, 0.72)}`;

const ICONS = {
  icon: [1024, square(GREEN) + scaled(colouredEgg, 0.76)],
  "icon-dark": [1024, square("#052e16") + scaled(colouredEgg, 0.76)],
  // Android may crop an adaptive icon to its middle 61%.
  "icon-foreground": [1024, scaled(colouredEgg, 0.54)],
  "icon-monochrome": [1024, scaled(whiteEgg, 0.54)],
  "notification-icon": [96, whiteEgg],
  splash: [1024, badge],
  favicon: [48, badge],
};

async function main() {
  const browser = await launchChromium();
  for (const [name, [size, drawing]] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
    );
    await page.screenshot({ path: path.join(__dirname, "../assets", `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

main();
