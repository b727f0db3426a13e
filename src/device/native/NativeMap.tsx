import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  type Details,
  type LatLng,
  type MapMarker,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { isEqual } from 'es-toolkit';
import type { Point } from '@domain/geo';
import { usePalette, useScheme } from '@/theme/theme';
import type { MapArea, MapPin, MapProps } from '../device';

const middle = { x: 0.5, y: 0.5 };
const faintAlpha = '22';

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

const toPoint = (at: LatLng) => ({ lat: at.latitude, lng: at.longitude });

// MapKit throws on a region larger than the globe.
const toRegion = (area: MapArea): Region => ({
  ...toLatLng(area),
  latitudeDelta: Math.min(area.latSpan, 170),
  longitudeDelta: Math.min(area.lngSpan, 350),
});

function Pin({ id, point, label, view, onPress }: MapPin) {
  const marker = useRef<MapMarker>(null);
  const drawn = useRef(view.props);

  // Android shows a snapshot of the view, and retakes it only at a new size.
  useEffect(() => {
    if (!isEqual(view.props, drawn.current)) {
      drawn.current = view.props;
      marker.current?.redraw();
    }
  }, [view.props]);

  return (
    <Marker
      ref={marker}
      identifier={id}
      coordinate={toLatLng(point)}
      anchor={middle}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      {/* Android sizes a marker by its first native child. */}
      <View collapsable={false}>{view}</View>
    </Marker>
  );
}

function Canvas({
  label,
  area,
  pins,
  circle,
  still = false,
  onAreaChange,
  onPressPoint,
  style,
}: MapProps) {
  const scheme = useScheme();
  const palette = usePalette();
  const moveMs = useReducedMotion() ? 0 : 300;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const wanted = toRegion(area);
  const [initialRegion] = useState(wanted);
  const lastWanted = useRef(wanted);
  const touchedSinceMove = useRef(false);

  useEffect(() => {
    if (ready && !isEqual(wanted, lastWanted.current)) {
      lastWanted.current = wanted;
      touchedSinceMove.current = false;
      map.current?.animateToRegion(wanted, moveMs);
    }
  }, [ready, wanted, moveMs]);

  function reportUserMove(region: Region, { isGesture }: Details) {
    // Apple Maps does not say who moved the map.
    if (Platform.OS === 'ios' ? touchedSinceMove.current : isGesture) {
      onAreaChange?.({
        ...toPoint(region),
        latSpan: region.latitudeDelta,
        lngSpan: region.longitudeDelta,
      });
    }
  }

  function noteTouch() {
    touchedSinceMove.current = true;
  }

  return (
    <View
      style={[styles.frame, style]}
      aria-label={label}
      accessible={still}
      role={still ? 'img' : undefined}
      pointerEvents={still ? 'box-only' : 'auto'}
      onTouchStart={noteTouch}
      onTouchMove={noteTouch}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        userInterfaceStyle={scheme}
        scrollEnabled={!still}
        zoomEnabled={!still}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={reportUserMove}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') {
            onPressPoint?.(toPoint(nativeEvent.coordinate));
          }
        }}
      >
        {circle && (
          <Circle
            center={toLatLng(circle.centre)}
            radius={circle.radiusKm * 1000}
            strokeWidth={2}
            strokeColor={palette.brandText}
            fillColor={palette.brandText + faintAlpha}
          />
        )}
        {pins.map(pin => (
          <Pin key={pin.id} {...pin} />
        ))}
      </MapView>
    </View>
  );
}

/** Google's map takes its colours only on mounting, so a new scheme remounts it. */
export function NativeMap(props: MapProps) {
  return <Canvas key={useScheme()} {...props} />;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
