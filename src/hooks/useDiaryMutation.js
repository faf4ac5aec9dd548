import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { hideMessage } from "react-native-flash-message";
import { useServices } from "@/context/ServicesContext";
import { FutureDateError } from "@/services/database/errors";
import { showErrorMessage } from "@/utils/messages";

// writeData receives the repositories and the argument of mutate(). Success refreshes the mounted queries; failure shows a message.
export function useDiaryMutation(writeData) {
  const { t } = useTranslation();
  const { repositories } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => writeData(repositories, variables),
    onSuccess() {
      hideMessage();
      queryClient.invalidateQueries();
    },
    onError(error) {
      showErrorMessage(t(error instanceof FutureDateError ? "validation.futureDate" : "common.saveFailed"));
    },
  });
}
