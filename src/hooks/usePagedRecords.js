import { useInfiniteQuery } from "@tanstack/react-query";
import { useServices } from "@/context/ServicesContext";
import { applyReadTimeout } from "@/services/database/readTimeout";

// The preview fields of a dated repository, newest first. records is undefined while the first page loads.
export function usePagedRecords(repositoryName) {
  const { repositories } = useServices();
  const { data: records, fetchNextPage } = useInfiniteQuery({
    queryKey: [repositoryName, "pages"],
    queryFn: ({ pageParam }) => applyReadTimeout(repositories[repositoryName].listPage({ cursor: pageParam })),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.records),
  });

  return { records, loadNextPage: () => fetchNextPage({ cancelRefetch: false }) };
}
