import { useEffect, useRef } from 'react';
import ToastContainer from 'react-native-toast-notifications';
import { ToastCard } from './ToastCard';

const GLANCE_MS = 3000;
const READING_MS = 7000;

const drawToast = ({ open, data, onHide }) => open && <ToastCard {...data} onHide={onHide} />;

// Each toast has a container of its own. A shared one loses a toast that arrives in the same frame
// as another leaves, because it builds its list from stale state.
export function Toast({ content }) {
  const container = useRef(null);
  useEffect(() => {
    const duration = content.detail || content.action ? READING_MS : GLANCE_MS;
    container.current.show(content.message, { data: content, duration });
  }, [content]);

  return (
    <ToastContainer
      ref={container}
      placement="top"
      swipeEnabled={false}
      animationDuration={0}
      renderToast={drawToast}
    />
  );
}
