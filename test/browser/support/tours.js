import { expect } from "@playwright/test";
import { generateDiary } from "../../../dev/demo/generateDiary";

// Every record type, with a missed day and no record today.
export const TOUR_DIARY = generateDiary({ today: "2027-03-16", dayCount: 45, seed: 3 });

async function saveEditor(tour) {
  await tour.pressButton("common.save");
  await expect(tour.getControl("button", "common.save")).toBeHidden();
}

// Starts on a fresh install and ends on Home.
export async function visitOnboarding(tour) {
  await expect(tour.getControl("button", "common.next")).toBeVisible();
  await tour.visitScreen("Onboarding language");
  await tour.openScreen("common.next", "Onboarding PIN");
  await tour.enterPin("onboarding.choosePin");
  await tour.enterPin("pin.repeat");
  await tour.visitScreen("Onboarding privacy");
  await tour.pressButton("onboarding.finish");
  await tour.app.waitForHome();
  await tour.visitScreen("Empty Home");
}

export async function visitEmptyScreens(tour) {
  for (const name of ["calendar", "stats", "journal", "gratitude", "cbt", "coping", "safetyPlan"]) {
    await tour.openScreen(`titles.${name}`, `Empty ${name}`);
    await tour.goBack();
  }
}

async function visitCheckIn(tour) {
  await tour.visitScreen("Home");
  await tour.app.getByText(tour.t("home.fillIn")).click();
  await tour.visitScreen("Missed days");
  await tour.goBack();
  await tour.openScreen("moods.2", "New check-in");
  await tour.pressButton("dates.today");
  await tour.visitSheet("Day picker");
  await tour.getControl("checkbox", "listItems.strategy.walk").click();
  for (const kind of ["emotion", "symptom", "trigger", "strategy"]) await tour.pressButton(`checkIn.newLabel.${kind}`);
  await tour.fillEveryField();
  await tour.pressButton("common.add");
  const ratingOptions = tour.page.getByRole("radio", { name: tour.t("checkIn.ratingOption", { label: "", value: 4 }) });
  await expect(ratingOptions).toHaveCount(2);
  for (const option of await ratingOptions.all()) await option.click();
  await tour.visitScreen("Full check-in");
  await tour.goBack();
  await tour.visitSheet("Discard confirmation");
  await saveEditor(tour);
  await expect(tour.getControl("group", "home.support.title")).toBeVisible();
  await tour.visitScreen("Home with the support offer");
}

async function visitRescueAndCalendar(tour) {
  await tour.openScreen("titles.rescue", "Rescue");
  await tour.getControl("radio", "rescue.anxietyNow").click();
  await tour.openScreen("rescue.start.breathing", "Breathing");
  await tour.pressButton("breathing.stop");
  await tour.getControl("radio", "sections.anxiety").click();
  await tour.visitScreen("Recheck");
  await tour.pressButton("recheck.tryOther.grounding");
  await tour.completeSteps("Grounding", 5);
  await tour.pressButton("common.done");
  await tour.openScreen("titles.calendar", "Calendar month");
  await tour.openScreen("exercises.breathing", "Rescue session editor");
  await saveEditor(tour);
  await tour.getControl("radio", "calendar.units.year").click();
  await tour.visitScreen("Calendar year");
  await tour.goBack();
}

async function visitJournalAndGratitude(tour) {
  await tour.openScreen("titles.journal", "Journal");
  await tour.openScreen("journal.newEntry", "New journal entry");
  await tour.fillEveryField();
  await tour.visitScreen("Journal editor");
  await saveEditor(tour);
  await tour.getControl("textbox", "journal.search.label").fill(tour.typedMarkers.at(-1));
  await expect(tour.app.getByText(tour.t("journal.search.resultCount", { count: 1 }))).toBeVisible();
  await tour.visitScreen("Journal search");
  await tour.goBack();
  await tour.pressButton("titles.gratitude");
  await tour.pressButton("gratitude.shuffle");
  await tour.fillEveryField();
  await tour.visitScreen("Gratitude");
  await saveEditor(tour);
  await tour.page.getByRole("button", { name: tour.typedMarkers.at(-1) }).click();
  await tour.visitScreen("Gratitude editor");
  await tour.goBack();
  await tour.goBack();
}

async function visitCbt(tour) {
  await tour.openScreen("titles.cbt", "CBT");
  await tour.pressButton("exercises.thoughtRecord");
  await tour.completeSteps("Thought record", 7);
  await expect(tour.getControl("button", "common.save")).toBeVisible();
  await tour.visitScreen("Thought record summary");
  await saveEditor(tour);
  await tour.goBack();
}

async function visitSafetyPlanAndStats(tour) {
  await tour.openScreen("titles.safetyPlan", "Safety plan");
  await tour.pressButton("safetyPlan.review");
  await tour.completeSteps("Safety plan", 7, "common.save");
  await expect(tour.getControl("button", "safetyPlan.review")).toBeVisible();
  await tour.goBack();
  await tour.pressButton("titles.stats");
  await expect(tour.getControl("button", "summary.link")).toBeVisible();
  await tour.visitScreen("Stats");
  await tour.openScreen("summary.link", "Appointment summary");
  await tour.goBack();
  await tour.goBack();
}

async function visitLists(tour) {
  await tour.pressButton("titles.settings");
  for (const [kind, sectionName] of Object.entries({ symptom: "symptoms", trigger: "triggers", strategy: "coping" })) {
    await tour.pressButton(`sections.${sectionName}`);
    await tour.pressButton(`checkIn.newLabel.${kind}`);
    await expect(tour.page.getByRole("textbox")).toBeVisible();
    await tour.fillEveryField();
    await tour.visitScreen(`List of ${sectionName}`);
    await tour.pressButton("common.add");
    await tour.page.getByRole("button", { name: tour.typedMarkers.at(-1) }).click();
    await tour.visitSheet(`Actions of a ${kind}`);
    await tour.goBack();
  }
  await tour.goBack();
}

async function visitSettingsAndLock(tour) {
  await tour.openScreen("titles.settings", "Settings");
  await tour.pressButton("settings.weekStart.title");
  await tour.visitSheet("First day of the week");
  for (const [key, screenName] of Object.entries({
    "settings.sections.title": "Check-in sections",
    "settings.privacy": "Privacy",
    "titles.erase": "Erase",
  })) {
    await tour.openScreen(key, screenName);
    await tour.goBack();
  }
  await tour.openScreen("pinChange.title", "Change PIN");
  for (const headingKey of ["pinChange.enterCurrent", "pinChange.chooseNew", "pin.repeat"]) await tour.enterPin(headingKey);
  await expect(tour.getControl("button", "common.done")).toBeVisible();
  await tour.visitScreen("PIN changed");
  await tour.pressButton("common.done");
  await tour.goBack();
  await tour.openScreen("home.lockNow", "Lock");
  await tour.openScreen("lock.forgotPin", "Forgotten PIN");
  await tour.goBack();
  await tour.app.unlockDiary();
}

// Together they visit every screen of TOUR_DIARY and type into every text field. Each starts and ends on Home.
export const DIARY_TOURS = {
  "the check-in": visitCheckIn,
  "Rescue and the calendar": visitRescueAndCalendar,
  "the journal and gratitude": visitJournalAndGratitude,
  CBT: visitCbt,
  "the safety plan and Stats": visitSafetyPlanAndStats,
  "the lists": visitLists,
  "Settings and Lock": visitSettingsAndLock,
};
