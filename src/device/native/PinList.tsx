import { Pressable, ScrollView, Text, View } from 'react-native';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { radius, sizes, typeScale } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';
import type { MapProps } from '../device';

/** Stands where a map cannot be drawn, and keeps every pin within reach. */
export function PinList({ label, pins, still, style }: MapProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.panel, style]}>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
        <Ionicons
          name="map-outline"
          size={28}
          color={palette.muted}
          aria-hidden
        />
        <Text style={styles.caption}>{label}</Text>
        {pins.map(pin =>
          pin.onPress && !still ? (
            <Pressable
              key={pin.id}
              role="button"
              onPress={() => pin.onPress?.()}
              style={({ pressed }) => [
                styles.button,
                pressed && styles.pressed,
              ]}
            >
              <Text style={styles.pin}>{pin.label}</Text>
            </Pressable>
          ) : (
            <Text key={pin.id} style={styles.pin}>
              {pin.label}
            </Text>
          ),
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panel: { backgroundColor: palette.sunken, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: sizes.gutter,
  },
  caption: { ...typeScale.meta, color: palette.muted, textAlign: 'center' },
  pin: { ...typeScale.row, color: palette.text, textAlign: 'center' },
  button: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: sizes.touch,
    padding: 10,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  pressed: { opacity: 0.7 },
}));
