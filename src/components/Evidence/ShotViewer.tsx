import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme/metrics';
import { SchemeContext, themedStyles } from '@/theme/theme';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Segments } from '../Segments/Segments';
import { Text } from '../Text/Text';
import type { Shot } from './shots';
import { useZoom } from './useZoom';

type Props = { shots: Shot[]; first: Shot; onClose(): void };

/** Full screen. The zoom holds across a flip, so one spot can be compared. */
export function ShotViewer({ shots, first, onClose }: Props) {
  const { t } = useTranslation(['claims', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const zoom = useZoom();
  const [label, show] = useState(first.label);
  const shown = shots.find(shot => shot.label === label) ?? first;
  return (
    <Modal
      visible={useIsFocused()}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <SchemeContext value="dark">
        {/* On Android a modal is outside the app's own gesture root. */}
        <GestureHandlerRootView
          style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}
        >
          <Row style={styles.bar}>
            <Column gap={0} grow>
              <Text role="heading" variant="heading">
                {label}
              </Text>
              <Text variant="meta" colour="muted">
                {[shown.caption, shown.fromLibrary && t('evidence.library')]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </Column>
            <IconButton
              on="green"
              icon="close"
              label={t('common:close')}
              onPress={onClose}
            />
          </Row>
          <GestureDetector gesture={zoom.gesture}>
            <View
              collapsable={false}
              onLayout={zoom.onLayout}
              style={styles.frame}
            >
              <Animated.View style={[styles.layer, zoom.style]}>
                {shots.map(shot => (
                  <View
                    key={shot.label}
                    style={[styles.layer, shot !== shown && styles.unseen]}
                  >
                    {shot.draw({
                      size: 'large',
                      resizeMode: 'contain',
                      label: shot === shown ? label : undefined,
                      style: styles.layer,
                    })}
                  </View>
                ))}
              </Animated.View>
            </View>
          </GestureDetector>
          <Row gap={2} justify="center" style={styles.tools}>
            <IconButton
              on="green"
              icon="remove"
              label={t('viewer.zoomOut')}
              onPress={() => zoom.zoomBy(1 / 2)}
            />
            {shots.length > 1 && (
              <Column grow>
                <Segments
                  label={t('viewer.flip')}
                  options={shots.map(shot => ({
                    value: shot.label,
                    label: shot.shortLabel ?? shot.label,
                  }))}
                  value={label}
                  onChange={show}
                />
              </Column>
            )}
            <IconButton
              on="green"
              icon="add"
              label={t('viewer.zoomIn')}
              onPress={() => zoom.zoomBy(2)}
            />
          </Row>
        </GestureHandlerRootView>
      </SchemeContext>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.shade },
  bar: { paddingHorizontal: sizes.gutter, paddingVertical: 12 },
  tools: { paddingHorizontal: 10, paddingVertical: 12 },
  frame: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, backgroundColor: palette.shade },
  unseen: { opacity: 0 },
}));
