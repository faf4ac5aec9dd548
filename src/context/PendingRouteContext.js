import { createContext, useContext, useState } from "react";

const PendingRouteContext = createContext(null);

// pendingRoute is null or the { name, params } that opens above Home at the next unlock. The navigator clears it once used.
export function PendingRouteProvider({ children }) {
  const [pendingRoute, setPendingRoute] = useState(null);
  return <PendingRouteContext value={{ pendingRoute, setPendingRoute }}>{children}</PendingRouteContext>;
}

export function usePendingRoute() {
  return useContext(PendingRouteContext);
}
