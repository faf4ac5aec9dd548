import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/context/ServicesContext";
import { applyReadTimeout } from "@/services/database/readTimeout";

// Returns the result of readData(repositories), or undefined while it loads. A failed or slow read throws to the screen's error boundary.
export function useDiaryQuery(queryKey, readData, queryOptions) {
  const { repositories } = useServices();
  return useQuery({ queryKey, queryFn: () => applyReadTimeout(readData(repositories)), ...queryOptions }).data;
}
