export const NOTES = {
  low: [
    "Slow start. Got dressed anyway.",
    "Too many meetings and no real break.",
    "Kept replaying that conversation.",
    "Woke at four and couldn't drop off again.",
  ],
  high: [
    "Lunch outside in the sun.",
    "Finished the thing I'd been putting off.",
    "A quiet, ordinary, good day.",
    "Laughed a lot on the phone tonight.",
  ],
};

export const JOURNAL_TITLES = [
  "After the interview",
  "A slower Sunday",
  "What I didn't say",
  "Rain all day",
  "Small wins",
  "Before the appointment",
  "The long way home",
  "Couldn't sleep",
  "First swim of the year",
  "Saying no, for once",
  "Notes from therapy",
  "Better than I expected",
];

export const JOURNAL_PARAGRAPHS = [
  "I woke before the alarm with the list already running. Instead of reaching for the phone I opened the window and counted the sounds outside. It did not fix the morning, but it made it mine for five minutes.",
  "The meeting I had dreaded all week lasted twenty minutes. Nobody was angry. I want to remember how big it looked on Monday and how small it was in the end.",
  "I walked to the water after work. The tide was out and the whole bay smelled of salt and weed. My shoulders came down somewhere around the second bench.",
  "Some days I only manage the basics: eat something, wash, answer one message. I am trying to count that as a day rather than as a failure to have one.",
  "We talked about how I treat a guess as a fact. I caught myself doing it twice this afternoon, which is annoying and also, I suppose, progress.",
  "I cooked a proper dinner for the first time in a while. Chopping onions with the radio on turned out to be the calmest part of the week.",
  "I said I couldn't take on anything else this month, and the answer was simply fine. I had rehearsed an entire argument that never happened.",
  "The tomatoes on the sill have three new flowers. I water them even on the bad days, so apparently some part of me keeps planning for summer.",
  "Tired in a way that sleep doesn't reach. I am writing it down so that I can see, later, that it passed like the other times did.",
  "A message arrived out of nowhere from an old friend. I nearly left it for tomorrow, then called instead, and we talked until the battery gave up.",
  "I noticed the tight chest on the train and named it instead of fighting it. Three stops later it had eased enough for me to read.",
  "Tomorrow I would like to keep the morning empty, take the stairs, and go to bed before I am overtired. One of the three would do.",
];

export const GRATITUDE_ITEMS = [
  "The first coffee, still hot",
  "A seat on the train",
  "Clean sheets",
  "A neighbour's hello",
  "Light on the kitchen wall",
  "A song I had forgotten",
  "Someone asked how I was and waited",
  "Soup left over from yesterday",
  "Ten quiet minutes",
];

export const THOUGHT_RECORDS = [
  {
    kind: "thoughtRecord",
    situation: "I sent a message this morning and have had no answer.",
    thought: "They haven't replied, so I must have upset them.",
    distortions: ["mindReading", "personalizing"],
    evidenceFor: "They usually answer within the hour.",
    evidenceAgainst: "They said this week would be busy. We parted warmly.",
    balanced: "A late reply most often means a full day, not a grudge.",
  },
  {
    kind: "distortions",
    situation: "",
    thought: "I stumbled on one slide, so the whole talk was a disaster.",
    distortions: ["allOrNothing", "catastrophizing"],
    evidenceFor: "",
    evidenceAgainst: "",
    balanced: "One slide went badly and nineteen went fine.",
  },
  {
    kind: "evidence",
    situation: "",
    thought: "I never finish anything.",
    distortions: [],
    evidenceFor: "Two books are half read and the shelf is still in its box.",
    evidenceAgainst: "I finished the course, the move and last week's report.",
    balanced: "I finish what matters most, and some things wait.",
  },
];

// 555-01xx numbers are reserved for fiction.
export const SAFETY_PLAN = {
  warningSigns: "I stop answering messages.\nI sleep less than five hours two nights running.",
  copingActions: "Walk to the water and back.\nShower, then make something warm to eat.",
  distractionContacts: [{ name: "The library café", phone: "" }],
  supportContacts: [{ name: "My sister", phone: "202 555 0142" }],
  professionalContacts: [{ name: "My therapist", phone: "202 555 0177" }],
  safetyMeasures: "Ask my sister to keep the spare medication.",
  reasons: "The people who would miss me. The sea in September. It has always eased before.",
};
