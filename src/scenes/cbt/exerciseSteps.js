import { DISTORTION_KEYS } from "@/entities/ThoughtRecord";

// A step has:
// - name: selects its strings, cbt.labels.<name> and cbt.steps.<kind>.<name>;
// - inputType: "text", "intensity" or "distortions", which also has the distortionKeys to offer;
// - fieldNames: the fields that it edits and validates;
// - quotedFieldName (optional): the earlier answer shown above the question;
// - recapType (optional): "challenges" or "evidence", the earlier answers shown above the input.
function createStep(name, inputType, options) {
  return { name, inputType, fieldNames: [name], quotedFieldName: "thought", ...options };
}

function createDistortionStep(name, distortionKeys) {
  return createStep(name, "distortions", { fieldNames: ["distortions"], distortionKeys });
}

export const STEPS_BY_KIND = {
  thoughtRecord: [
    createStep("situation", "text", { quotedFieldName: null }),
    createStep("thought", "text", { quotedFieldName: "situation" }),
    createStep("intensityBefore", "intensity"),
    createDistortionStep("distortions", DISTORTION_KEYS),
    createStep("evidence", "text", { fieldNames: ["evidenceFor", "evidenceAgainst"] }),
    createStep("balanced", "text"),
    createStep("intensityAfter", "intensity", { quotedFieldName: "balanced" }),
  ],
  distortions: [
    createStep("thought", "text", { quotedFieldName: null }),
    createStep("intensityBefore", "intensity"),
    createDistortionStep("assumptions", ["mindReading", "fortuneTelling", "catastrophizing", "emotionalReasoning"]),
    createDistortionStep("omissions", ["allOrNothing", "overgeneralizing", "mentalFilter", "discountingPositives"]),
    createDistortionStep("selfCriticism", ["personalizing", "labeling", "shouldStatements", "unfairComparison"]),
    createStep("balanced", "text", { recapType: "challenges" }),
    createStep("intensityAfter", "intensity", { quotedFieldName: "balanced" }),
  ],
  evidence: [
    createStep("thought", "text", { quotedFieldName: null }),
    createStep("intensityBefore", "intensity"),
    createStep("evidenceFor", "text"),
    createStep("evidenceAgainst", "text"),
    createStep("balanced", "text", { recapType: "evidence" }),
    createStep("intensityAfter", "intensity"),
  ],
};
