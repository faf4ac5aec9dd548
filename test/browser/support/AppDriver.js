import { expect } from "@playwright/test";

// The PIN that window.loadDiary sets.
export const PIN = "1234";
// A Thursday.
export const TODAY = "2027-03-18";

// Drives the app by role and accessible name. A string name matches exactly.
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  // Excludes the hidden screens below the top of the stack.
  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getPinField() {
    return this.page.getByLabel(/^(Code )?PIN$/).filter({ visible: true });
  }

  async pressButton(name) {
    await this.getByRole("button", name).click();
  }

  async pressSheetButton(name) {
    await this.page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
  }

  async selectRadio(name) {
    await this.getByRole("radio", name).click();
  }

  async toggleCheckbox(name) {
    await this.getByRole("checkbox", name).click();
  }

  async fillField(name, text) {
    await this.getByRole("textbox", name).fill(text);
  }

  // fraction is the position on the track, from 0 to 1.
  async tapSlider(name, fraction) {
    const thumbRadius = 10;
    const slider = this.getByRole("slider", name);
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: thumbRadius + fraction * (width - 2 * thumbRadius), y: height / 2 } });
  }

  async enterPin(pin) {
    await this.getPinField().fill(pin);
    await this.getPinField().press("Enter");
  }

  // Installs a fake clock that starts at time and keeps running.
  async launchApp({ time = `${TODAY}T18:00:00Z`, path = "/" } = {}) {
    await this.page.clock.install({ time });
    await this.page.goto(path);
  }

  // diary has the format that dev/replaceDiary.js takes.
  async launchLockedDiary(diary = {}, launchOptions) {
    await this.launchApp(launchOptions);
    await this.page.evaluate((diaryData) => window.loadDiary(diaryData), diary);
  }

  async launchUnlockedDiary(diary, launchOptions) {
    await this.launchLockedDiary(diary, launchOptions);
    await this.unlockDiary();
  }

  async unlockDiary(pin = PIN) {
    await this.enterPin(pin);
    await this.waitForHome();
  }

  async waitForHome() {
    await expect(this.getByRole("button", /^(Lock now|Verrouiller|Bloquear ahora)$/)).toBeVisible();
  }

  // pauseAt rejects a time in the past, so the clock pauses one second ahead.
  async pauseClock() {
    await this.page.clock.pauseAt(await this.page.evaluate(() => Date.now() + 1_000));
  }

  // react-native-web derives AppState from the document's visibilityState.
  async setVisibilityState(visibilityState) {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, visibilityState);
    await expect(this.getByRole("img", /^Marea (is hidden|est masquée|está oculta)$/).last()).toBeVisible({ visible: visibilityState === "hidden" });
  }

  async runInBackground(durationMs) {
    await this.setVisibilityState("hidden");
    await this.page.clock.fastForward(durationMs);
    await this.setVisibilityState("visible");
  }
}
