import { getAnxietyChange } from "@/entities/RescueSession";

// Returns the name of the recheck's message for session.
export function getRecheckOutcome(session) {
  if (session.anxietyAfter === null) return "unanswered";
  const change = getAnxietyChange(session);
  if (change === null) return "neutral";
  if (change < 0) return "decreased";
  // An anxiety of 0 cannot decrease.
  return session.anxietyAfter === 0 ? "neutral" : "notDecreased";
}
