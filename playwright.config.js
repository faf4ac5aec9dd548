const { defineConfig } = require("@playwright/test");
const which = require("which");

const PORT = process.env.TEST_PORT ?? "8090";
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
// The omnibox popups would load in every browser context and add a quarter to its start-up cost.
const OMNIBOX_FEATURES = "WebUIOmniboxPopup,WebUIOmniboxAimPopup";
// --disable-features replaces Playwright's own list, so the features that use the network are repeated.
const NETWORK_FEATURES = "AimEnabled,HttpsUpgrades,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch,Translate";
const CHROMIUM_ARGUMENTS = ["--disable-gpu", "--disable-quic", `--disable-features=${OMNIBOX_FEATURES},${NETWORK_FEATURES}`];

function findChromiumPath() {
  const chromiumPath = process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) throw new Error(`None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH. Set CHROMIUM_PATH to the browser's executable.`);
  return chromiumPath;
}

module.exports = defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "dot",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: { command: `npx sirv dev/dist --port ${PORT} --dev --quiet`, port: Number(PORT) },
});
