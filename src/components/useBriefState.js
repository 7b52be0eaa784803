import { useEffect, useState } from 'react';

/** State that goes back to null `milliseconds` after it takes any other value. */
export function useBriefState(milliseconds, initial = null) {
  const [value, setValue] = useState(initial);
  useEffect(() => {
    if (value === null) return undefined;
    const timer = setTimeout(() => setValue(null), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds]);
  return [value, setValue];
}
