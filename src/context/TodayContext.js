import { createContext, useContext, useEffect, useState } from "react";
import { getLocalDate } from "@/utils/dates";
import { useAppStateChange } from "./useAppStateChange";

const MS_PER_MINUTE = 60_000;
const TodayContext = createContext(null);

export function TodayProvider({ children }) {
  const [today, setToday] = useState(getLocalDate);

  useAppStateChange(() => setToday(getLocalDate()));

  // Checking at each minute boundary covers midnight and a change of time zone.
  useEffect(() => {
    let timer;
    function scheduleUpdate() {
      timer = setTimeout(
        () => {
          setToday(getLocalDate());
          scheduleUpdate();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday() {
  return useContext(TodayContext);
}
