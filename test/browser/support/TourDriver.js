import { expect } from "@playwright/test";
import { createInstance } from "i18next";
import en from "@/locales/en.json";
import es from "@/locales/es.json";
import fr from "@/locales/fr.json";
import { PIN } from "./AppDriver";

const RESOURCES = { en: { translation: en }, fr: { translation: fr }, es: { translation: es } };

// Drives the app in any language: controls are named by translation key, and a name matches by prefix.
export class TourDriver {
  // onScreen(screenName) is awaited once each screen has loaded. typedMarkers lists the distinct text typed into each field.
  constructor(app, { locale = "en", onScreen = () => {} } = {}) {
    const i18n = createInstance();
    i18n.init({ resources: RESOURCES, lng: locale, interpolation: { escapeValue: false } });
    Object.assign(this, { app, page: app.page, t: i18n.t, onScreen, typedMarkers: [] });
  }

  getControl(role, key, values) {
    const escapedName = this.t(key, values)
      .replace(/[.*+?^${}()|[\]\\]/g, "\\$&")
      .replace(/\s/g, "\\s");
    return this.app.getByRole(role, new RegExp(`^${escapedName}($|,| ·)`)).last();
  }

  async pressButton(key, values) {
    await this.getControl("button", key, values).click();
  }

  async visitScreen(screenName) {
    await expect(this.app.getByRole("progressbar", this.t("common.loading"))).toHaveCount(0);
    await this.onScreen(screenName);
  }

  async openScreen(key, screenName) {
    await this.pressButton(key);
    await this.visitScreen(screenName);
  }

  // A trial click waits for the end of the sheet's opening animation.
  async visitSheet(screenName) {
    await this.page.getByRole("dialog").getByRole("heading").first().click({ trial: true });
    await this.onScreen(screenName);
    await this.page.keyboard.press("Escape");
  }

  async fillEveryField() {
    for (const field of await this.page.getByRole("textbox").all()) {
      const marker = `Marker${this.typedMarkers.length}Text`;
      this.typedMarkers.push(marker);
      await field.fill(marker);
    }
  }

  // Answers every text field and slider of each step.
  async completeSteps(screenName, stepCount, lastButtonKey = "common.next") {
    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
      await expect(this.app.getByText(this.t("common.step", { stepNumber, stepCount }))).toBeVisible();
      await this.fillEveryField();
      for (const slider of await this.page.getByRole("slider").all()) await slider.click();
      await this.onScreen(`${screenName}, step ${stepNumber}`);
      await this.pressButton(stepNumber === stepCount ? lastButtonKey : "common.next");
    }
  }

  async enterPin(headingKey) {
    await expect(this.getControl("heading", headingKey)).toBeVisible();
    await this.app.enterPin(PIN);
  }

  async goBack() {
    await this.pressButton("common.back");
  }
}
