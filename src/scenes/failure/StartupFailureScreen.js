import { useSession } from "@/context/SessionContext";
import FailurePage from "./FailurePage";

export default function StartupFailureScreen() {
  const { loadError, reloadSession } = useSession();
  return <FailurePage error={loadError} defaultKind="startup" onRetry={reloadSession} />;
}
