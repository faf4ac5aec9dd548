import fr from "@/locales/fr.json";
import { getDailyPromptKey } from "@/scenes/gratitude/prompts";
import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

test("acceptance 4, locale: French applies at once to moods, prompts and buttons, but not to journal text", async ({ app }) => {
  const entry = { date: TODAY, title: "Good morning", body: "common.save {{count}} $t(common.save)" };
  await app.launchUnlockedDiary({ journalEntries: [entry] });
  await app.pressButton("Settings");
  await app.selectRadio("Français");
  await app.pressButton("Retour");
  await expect(app.getByRole("button", "Très mal, 2 sur 10")).toBeVisible();
  await app.pressButton("Gratitude");
  await expect(app.getByRole("heading", fr.gratitude.prompts[getDailyPromptKey(TODAY)])).toBeVisible();
  await app.pressButton("Retour");
  await app.pressButton("Journal");
  await app.pressButton(/^Good morning/);
  await expect(app.getByRole("textbox", fr.journal.body)).toHaveValue(entry.body);
});
