import { Pressable, Text, View } from 'react-native';
import type { MapPin, MapProps } from '@/device/device';
import { floating, radius, sizes, typeScale } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { pixelOf, pixelsPerKm, type Camera } from './projection';

/** How far past the edge a pin's centre may be while part of it still shows. */
const PIN_REACH = 40;

export function Pin({ pin, camera }: { pin: MapPin; camera: Camera }) {
  const styles = useStyles();
  const [left, top] = pixelOf(camera, pin.point);
  if (
    Math.max(-left, -top, left - camera.width, top - camera.height) > PIN_REACH
  ) {
    return null;
  }
  return pin.onPress ? (
    <Pressable
      role="button"
      aria-label={pin.label}
      onPress={pin.onPress}
      style={[styles.pin, { left, top }]}
    >
      {pin.view}
    </Pressable>
  ) : (
    <View role="img" aria-label={pin.label} style={[styles.pin, { left, top }]}>
      {pin.view}
    </View>
  );
}

type CircleProps = NonNullable<MapProps['circle']> & { camera: Camera };

export function Circle({ centre, radiusKm, camera }: CircleProps) {
  const styles = useStyles();
  const [x, y] = pixelOf(camera, centre);
  const reach = radiusKm * pixelsPerKm(camera, centre);
  return (
    <View
      style={[
        styles.circle,
        {
          left: x - reach,
          top: y - reach,
          width: 2 * reach,
          height: 2 * reach,
          borderRadius: reach,
        },
      ]}
    />
  );
}

const ZOOM_STEPS = [
  { label: 'Zoom in', sign: '+', factor: 2 },
  { label: 'Zoom out', sign: '−', factor: 0.5 },
];

export function ZoomButtons({ onZoom }: { onZoom: (factor: number) => void }) {
  const styles = useStyles();
  return (
    <View style={styles.zoom}>
      {ZOOM_STEPS.map(({ label, sign, factor }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => onZoom(factor)}
          style={({ pressed }) => [styles.step, pressed && styles.pressed]}
        >
          <Text style={styles.sign}>{sign}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pin: {
    position: 'absolute',
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    // Leaves room, so that a pin at the right edge does not wrap its text.
    marginRight: '-100%',
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
  },
  circle: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: palette.brandText,
    backgroundColor: `${palette.brandText}22`,
  },
  zoom: {
    ...floating,
    position: 'absolute',
    right: 12,
    top: '50%',
    marginTop: -sizes.touch,
    gap: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.fieldLine,
    backgroundColor: palette.fieldLine,
  },
  step: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surface,
  },
  pressed: { backgroundColor: palette.sunken },
  sign: { ...typeScale.title, color: palette.text, userSelect: 'none' },
}));
