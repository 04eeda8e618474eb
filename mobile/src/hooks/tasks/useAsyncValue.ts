import { useCallback, useEffect, useMemo, useState } from 'react';

import { logRequestError } from '../../services/api/apiFailure';
import { useAdapters } from '../../store/services';

type AsyncState<Value> =
  { status: 'loading' | 'failed'; value?: undefined } | { status: 'loaded'; value: Value };

/** Runs loadValue on mount, on reload and when its identity changes. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
): AsyncState<Value> & { reload: () => void } {
  const { logger } = useAdapters();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const request = useMemo(() => ({ loadValue, attemptIndex }), [loadValue, attemptIndex]);
  const [result, setResult] = useState<{ request: typeof request; state: AsyncState<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    request.loadValue().then(
      value => isCurrent && setResult({ request, state: { status: 'loaded', value } }),
      error => {
        logRequestError(logger, 'loadAsyncValue', error);
        if (isCurrent) setResult({ request, state: { status: 'failed' } });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [logger, request]);

  const reload = useCallback(() => setAttemptIndex(index => index + 1), []);
  return { ...(result?.request === request ? result.state : { status: 'loading' }), reload };
}
