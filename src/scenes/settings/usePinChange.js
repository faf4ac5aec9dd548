import { useState } from "react";
import { useServices } from "@/context/ServicesContext";
import { useSession } from "@/context/SessionContext";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";
import { UnreadableValuesError } from "@/services/access/errors";

// status is "currentPin", "newPin", "running", "unreadable", "failed" or "succeeded". onProgress receives a fraction from 0 to 1.
export function usePinChange(onProgress) {
  const { access } = useServices();
  const { setPinChangeFailed } = useSession();
  const [state, setState] = useState({ status: "currentPin" });

  const mutation = useDiaryMutation(async (_repositories, request) => {
    try {
      await access.changePin({ ...request, onProgress });
      setPinChangeFailed(false);
      setState({ status: "succeeded" });
    } catch (error) {
      setPinChangeFailed(true);
      if (error instanceof UnreadableValuesError) {
        setState({ status: "unreadable", request, unreadableCount: error.unreadableCount });
        return;
      }
      setState({ status: "failed", request });
      throw error;
    }
  });

  async function verifyCurrentPin(pin) {
    await access.verifyPin(pin);
    setState({ status: "newPin" });
  }

  function runChange(request) {
    setState({ status: "running" });
    mutation.mutate(request);
  }

  return {
    status: state.status,
    unreadableCount: state.unreadableCount,
    verifyCurrentPin,
    submitNewPin: (newPin) => runChange({ newPin }),
    acceptUnreadableValues: () => runChange({ ...state.request, acceptedUnreadableCount: state.unreadableCount }),
    retryChange: () => runChange(state.request),
  };
}
