import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { useFeedback } from '../feedback/FeedbackHost';
import { lastPressedControl } from '../Touchable';

const OverlayContext = createContext(null);
export const LayerContext = createContext(null);

/**
 * Gives `open(Content, props)`, which draws `<Content {...props} close />` over everything and
 * resolves to whatever `close` is given.
 */
export const useOverlay = () => useContext(OverlayContext);

/** Keeps screen readers and keyboards out of what an overlay covers. */
function Coverable({ covered, style, children }) {
  return (
    <View aria-hidden={covered} inert={covered} collapsable={false} style={style}>
      {children}
    </View>
  );
}

// Overlays are ordinary views, not native modals, so toasts show above them and one can follow
// another at once.
export function OverlayHost({ children }) {
  const { withdrawAction } = useFeedback();
  const [layers, setLayers] = useState([]);
  const opened = useRef({ count: 0, contents: new Set() });

  const open = useCallback(
    (Content, props) =>
      new Promise((resolve) => {
        const { contents } = opened.current;
        if (contents.has(Content)) return resolve(); // A double tap opens it once.
        contents.add(Content);
        const key = opened.current.count++;
        function close(answer) {
          contents.delete(Content);
          setLayers((current) => current.filter((layer) => layer.key !== key));
          resolve(answer);
        }
        Keyboard.dismiss();
        withdrawAction();
        const layer = {
          key,
          opener: lastPressedControl(),
          element: <Content {...props} close={close} />,
        };
        setLayers((current) => [...current, layer]);
      }),
    [withdrawAction],
  );

  return (
    <OverlayContext value={open}>
      <Coverable covered={layers.length > 0} style={layout.fill}>
        {children}
      </Coverable>
      {layers.map((layer) => (
        <Coverable
          key={layer.key}
          covered={layer !== layers.at(-1)}
          style={StyleSheet.absoluteFill}
        >
          <LayerContext value={layer}>{layer.element}</LayerContext>
        </Coverable>
      ))}
    </OverlayContext>
  );
}
