import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import { ErrorBoundary } from "react-error-boundary";
import FailurePage from "@/scenes/failure/FailurePage";

function renderFailurePage({ error, resetErrorBoundary }) {
  return <FailurePage error={error} onRetry={resetErrorBoundary} />;
}

// Catches the render errors and failed reads of one screen.
export default function ScreenErrorBoundary({ children }) {
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary fallbackRender={renderFailurePage} onReset={resetFailedQueries}>
      {children}
    </ErrorBoundary>
  );
}
