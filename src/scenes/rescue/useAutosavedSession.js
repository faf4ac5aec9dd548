import { useEffect, useState } from "react";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";

// Holds a rescue session and writes it on mount. Nothing awaits a write, and each one upserts the whole session, so it also repairs an earlier failure.
export function useAutosavedSession(initialSession) {
  const [session, setSession] = useState(initialSession);
  const { mutate: writeSession, isSuccess, isError } = useDiaryMutation(({ rescueSessions }, record) => rescueSessions.saveRecord(record));

  useEffect(() => {
    writeSession(initialSession);
  }, [writeSession, initialSession]);

  function saveSession(changes = {}) {
    const changedSession = { ...session, ...changes };
    setSession(changedSession);
    writeSession(changedSession);
  }

  // After a failed write, progress stays in memory until saveSession, so the error message does not interrupt every cycle.
  function saveProgress(changes) {
    if (isError) setSession({ ...session, ...changes });
    else saveSession(changes);
  }

  return { session, isSaved: isSuccess, hasSaveFailed: isError, saveSession, saveProgress };
}
