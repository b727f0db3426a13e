import {
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { pointer } from 'd3-selection';
import type { MapProps } from '@/device/device';
import { useScheme } from '@/theme/theme';
import { inks } from './inks';
import { Circle, Pin, ZoomButtons } from './overlays';
import { paintMap } from './paintMap';
import { pointAt } from './projection';
import { useCamera } from './useCamera';

/** The browser's map: true positions over invented streets, with no network. */
export function PreviewMap(props: MapProps) {
  const { label, pins, circle, still, onPressPoint, style } = props;
  const ink = inks[useScheme()];
  const canvas = useRef<HTMLCanvasElement>(null);
  const [surface, setSurface] = useState<HTMLElement | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { camera, zoomBy } = useCamera(surface, size, props);

  useLayoutEffect(() => {
    if (canvas.current && camera) {
      paintMap(canvas.current, camera, ink);
    }
  }, [camera, ink]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen measures nothing; its map stays where it was.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function press(event: MouseEvent) {
    if (camera && !still) {
      onPressPoint?.(pointAt(camera, pointer(event, surface)));
    }
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={measure}
      style={[styles.map, style]}
    >
      <div
        ref={setSurface}
        onClick={press}
        style={still ? layer : draggableLayer}
      >
        <canvas ref={canvas} aria-hidden style={layer} />
        {camera && circle && <Circle {...circle} camera={camera} />}
        {camera &&
          pins.map(pin => <Pin key={pin.id} pin={pin} camera={camera} />)}
      </div>
      {!still && <ZoomButtons onZoom={zoomBy} />}
    </View>
  );
}

// Clipped, since hidden overflow would scroll to a focused pin at the edge.
const layer: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  overflow: 'clip',
};
const draggableLayer: CSSProperties = {
  ...layer,
  cursor: 'grab',
  touchAction: 'none',
};

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
