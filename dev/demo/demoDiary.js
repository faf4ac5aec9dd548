import { getLocalDate } from "@/utils/dates";
import { replaceDiary } from "../replaceDiary";
import { generateDiary } from "./generateDiary";

const DEFAULT_DAY_COUNT = 365;
const DEFAULT_SEED = 7;
const STORED_OPTIONS_KEY = "demoOptions";

// Parses "?demo" or "?demo=3650". Returns null without the demo parameter.
export function parseDemoOptions(queryString) {
  const parameters = new URLSearchParams(queryString);
  if (!parameters.has("demo")) return null;
  return { today: getLocalDate(), dayCount: Number(parameters.get("demo")) || DEFAULT_DAY_COUNT, seed: DEFAULT_SEED };
}

// Reloading the tab keeps the demo diary and any change to it; a new tab or other options generate it again.
export async function prepareDemoDiary(services, options) {
  const serializedOptions = JSON.stringify(options);
  if (sessionStorage.getItem(STORED_OPTIONS_KEY) === serializedOptions) return;
  await replaceDiary(services, generateDiary(options));
  sessionStorage.setItem(STORED_OPTIONS_KEY, serializedOptions);
}
