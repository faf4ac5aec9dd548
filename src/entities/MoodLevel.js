import { MOOD_COLORS } from "@/utils/tokens";

export const MOOD_LEVELS = [
  { emoji: "😭", emotionKeys: ["hopeless", "overwhelmed", "panicked", "empty", "ashamed", "exhausted"] },
  { emoji: "😢", emotionKeys: ["sad", "afraid", "overwhelmed", "angry", "hurt", "exhausted", "empty"] },
  { emoji: "😞", emotionKeys: ["worried", "sad", "drained", "lonely", "guilty", "angry"] },
  { emoji: "🙁", emotionKeys: ["worried", "tired", "irritated", "disappointed", "stressed", "discouraged"] },
  { emoji: "😐", emotionKeys: ["indifferent", "unsure", "bored", "tired", "distracted", "nervous"] },
  { emoji: "🙂", emotionKeys: ["calm", "steady", "relieved", "curious", "comfortable", "thoughtful"] },
  { emoji: "😊", emotionKeys: ["calm", "hopeful", "content", "grateful", "relaxed", "focused"] },
  { emoji: "😄", emotionKeys: ["happy", "confident", "motivated", "connected", "grateful", "playful"] },
  { emoji: "😁", emotionKeys: ["joyful", "proud", "excited", "inspired", "loved", "energetic"] },
  { emoji: "🤩", emotionKeys: ["elated", "amazed", "fulfilled", "free", "joyful", "wired"] },
].map((level, index) => ({ ...level, value: index + 1, labelKey: `moods.${index + 1}`, color: MOOD_COLORS[index] }));

export const EMOTION_KEYS = [...new Set(MOOD_LEVELS.flatMap((level) => level.emotionKeys))];

// mood may be a daily mean: the nearest level is returned.
export function getMoodLevel(mood) {
  return MOOD_LEVELS[Math.round(mood) - 1];
}

// Selected emotions stay visible when the mood changes.
export function listVisibleEmotionKeys({ mood, emotions }) {
  const offeredKeys = mood === null ? [] : getMoodLevel(mood).emotionKeys;
  return [...new Set([...offeredKeys, ...emotions])];
}
