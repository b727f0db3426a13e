import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import { vehicleTypes } from '@domain/records/cars';
import { Tappable } from '@/components/Button/Tappable';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { radius, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { useChoices } from '../hooks/useChoices';

export function TypeTabs() {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { type: current, choose } = useChoices();
  const strip = useRef<ScrollView>(null);
  // The choice outlasts a restart, and must not start off the screen.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    strip.current?.scrollTo({
      x: Math.max(layout.x + layout.width + sizes.gutter - width, 0),
      animated: false,
    });
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
      <Row role="tablist" aria-label={t('home.types')} style={styles.tabs}>
        {[null, ...vehicleTypes].map(type => {
          const chosen = type === current;
          return (
            <Tappable
              key={String(type)}
              role="tab"
              aria-selected={chosen}
              onLayout={chosen ? reveal : undefined}
              onPress={() => choose({ type })}
            >
              <Row style={[styles.tab, chosen && styles.chosen]}>
                <Text variant="row" colour={chosen ? 'brandDeep' : 'onBrand'}>
                  {type ? t(`common:types.${type}`) : t('home.allTypes')}
                </Text>
              </Row>
            </Tappable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  tabs: { paddingHorizontal: sizes.gutter },
  tab: {
    minHeight: 36,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.glassLine,
    backgroundColor: palette.glass,
  },
  chosen: { borderColor: palette.onBrand, backgroundColor: palette.onBrand },
}));
