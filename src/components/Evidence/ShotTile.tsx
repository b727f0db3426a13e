import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/theme/metrics';
import { Badge } from '../Badge/Badge';
import { Tappable } from '../Button/Tappable';
import type { Shot } from './shots';
import { ShotViewer } from './ShotViewer';

type Props = {
  shot: Shot;
  /** The shots that the viewer flips between, this one included. */
  among?: Shot[];
  style?: StyleProp<ViewStyle>;
};

/** A thumbnail that opens full screen. */
export function ShotTile({ shot, among = [shot], style }: Props) {
  const { t } = useTranslation('claims');
  const [isOpen, setOpen] = useState(false);
  const { label, fromLibrary } = shot;
  return (
    <View style={style}>
      <Tappable
        aria-label={t(fromLibrary ? 'viewer.openLibrary' : 'viewer.open', {
          label,
        })}
        onPress={() => setOpen(true)}
      >
        {shot.draw({ label, style: styles.picture })}
        {fromLibrary && (
          <View style={styles.badge}>
            <Badge tone="waiting" label={t('evidence.library')} />
          </View>
        )}
      </Tappable>
      {isOpen && (
        <ShotViewer shots={among} first={shot} onClose={() => setOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: radius.field },
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    alignItems: 'flex-start',
  },
});
