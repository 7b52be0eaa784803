import { useEffect, useState } from 'react';

/** True for the first `milliseconds` after mounting. */
export function useIsFresh(milliseconds) {
  const [isFresh, setIsFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), milliseconds);
    return () => clearTimeout(timer);
  }, [milliseconds]);
  return isFresh;
}
