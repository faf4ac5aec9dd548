import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";
import { DatabaseDriver } from "./DatabaseDriver";

export { expect };

export const test = baseTest.extend({
  // Set by tests that inject a fault which React reports to the console.
  allowsConsoleErrors: [false, { option: true }],

  async app({ page, allowsConsoleErrors }, provideFixture) {
    const errorMessages = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    page.on("console", (message) => message.type() === "error" && !allowsConsoleErrors && errorMessages.push(message.text()));
    await provideFixture(new AppDriver(page));
    expect(errorMessages).toEqual([]);
  },

  async database({ page }, provideFixture) {
    await provideFixture(new DatabaseDriver(page));
  },
});
