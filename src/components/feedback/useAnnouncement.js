import { useEffect } from 'react';
import { useServices } from '../../services';

/** Has the screen reader say `message` whenever there is a new one. */
export function useAnnouncement(message) {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [screenReader, message]);
}
