import { notifyManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useState } from "react";

// The default scheduler waits for a timer, which can delay every result by a frame.
notifyManager.setScheduler(queueMicrotask);

const ServicesContext = createContext(null);

// The data is local and changes only through mutations. gcTime 0 releases decrypted results when their screen unmounts.
const QUERY_DEFAULTS = {
  queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0, throwOnError: true },
  mutations: { networkMode: "always", gcTime: 0 },
};

export function ServicesProvider({ services, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices() {
  return useContext(ServicesContext);
}
