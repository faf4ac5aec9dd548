import { useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { SETTINGS_ID } from "@/entities/Settings";
import { applyReadTimeout } from "@/services/database/readTimeout";
import { getDeviceLocale, i18n } from "@/services/i18n";
import { useServices } from "./ServicesContext";
import { useAutoLock } from "./useAutoLock";

const SessionContext = createContext(null);

async function readSessionState(access) {
  try {
    const settings = await applyReadTimeout(access.loadSettings());
    await i18n.changeLanguage(settings?.locale ?? getDeviceLocale());
    return { status: settings ? "locked" : "new", settings };
  } catch (loadError) {
    return { status: "failed", loadError };
  }
}

// status is "loading", "failed", "new", "locked" or "unlocked".
export function SessionProvider({ children }) {
  const { access, repositories } = useServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState({ status: "loading" });

  useEffect(() => {
    if (state.status === "loading") readSessionState(access).then(setState);
  }, [state.status, access]);

  // This effect runs after the editors have unmounted and queued their last drafts, so the key is dropped behind those writes.
  useEffect(() => {
    if (state.status === "unlocked") return;
    access.lockDiary();
    queryClient.clear();
  }, [state.status, access, queryClient]);

  function reloadSession() {
    setState({ status: "loading" });
  }

  function lockSession() {
    setState((current) => (current.status === "unlocked" ? { ...current, status: "locked" } : current));
  }

  async function unlockSession(pin) {
    await access.unlockDiary(pin);
    setState((current) => ({ ...current, status: "unlocked", hasPinChangeFailed: false }));
  }

  async function createDiary(options) {
    setState({ status: "unlocked", settings: await access.createDiary(options) });
  }

  // Lock shows this, because a PIN change can fail in the background and the user would then try the new PIN.
  function setPinChangeFailed(hasPinChangeFailed) {
    setState((current) => ({ ...current, hasPinChangeFailed }));
  }

  // getChanges receives the stored settings, so two quick updates cannot overwrite each other.
  async function updateSettings(getChanges) {
    const settings = await repositories.settings.updateRecord(SETTINGS_ID, getChanges);
    if (settings.locale !== i18n.language) await i18n.changeLanguage(settings.locale);
    setState((current) => ({ ...current, settings }));
  }

  useAutoLock(lockSession);

  return (
    <SessionContext value={{ ...state, reloadSession, lockSession, unlockSession, createDiary, setPinChangeFailed, updateSettings }}>
      {children}
    </SessionContext>
  );
}

export function useSession() {
  return useContext(SessionContext);
}
