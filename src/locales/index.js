import enCore from "./en.json";
import enRescue from "./rescue/en.json";
import enSettings from "./settings/en.json";
import enStats from "./stats/en.json";
import enWriting from "./writing/en.json";
import esCore from "./es.json";
import esRescue from "./rescue/es.json";
import esSettings from "./settings/es.json";
import esStats from "./stats/es.json";
import esWriting from "./writing/es.json";
import frCore from "./fr.json";
import frRescue from "./rescue/fr.json";
import frSettings from "./settings/fr.json";
import frStats from "./stats/fr.json";
import frWriting from "./writing/fr.json";

export const en = { ...enCore, ...enRescue, ...enWriting, ...enStats, ...enSettings };
export const es = { ...esCore, ...esRescue, ...esWriting, ...esStats, ...esSettings };
export const fr = { ...frCore, ...frRescue, ...frWriting, ...frStats, ...frSettings };
