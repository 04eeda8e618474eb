import { showToast } from '../../components/primitives';
import { useAdapters } from '../../store/services';

type ReportError = (operationName: string, error: unknown, message: string) => void;

/** Returns a function that logs the error of a user's action and shows message. */
export function useReportError(): ReportError {
  const { logger } = useAdapters();
  return (operationName, error, message) => {
    logger.logError(operationName, error);
    showToast(message, { isError: true });
  };
}
