import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Row } from '@/components/Layout/Layout';
import { SplashPage } from '@/components/Page/SplashPage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/store/hooks';
import { preferences } from '@/store/preferences';
import { radius, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

const slides = [
  { name: 'find', icon: 'car-sport-outline' },
  { name: 'unlock', icon: 'key-outline' },
  { name: 'earn', icon: 'wallet-outline' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [slide, setSlide] = useState<(typeof slides)[number]>(slides[0]);
  const next = slides[slides.indexOf(slide) + 1];
  const title = t(`welcome.${slide.name}.title`);
  const finish = () => dispatch(preferences.actions.chosen({ welcomed: true }));
  useAnnouncement(title);
  return (
    <SplashPage
      icon={slide.icon}
      title={title}
      text={t(`welcome.${slide.name}.text`)}
      footer={
        <>
          <Row aria-hidden gap={6} justify="center" style={styles.dots}>
            {slides.map(each => (
              <View
                key={each.name}
                style={[styles.dot, each === slide && styles.current]}
              />
            ))}
          </Row>
          <Button
            kind="white"
            label={t(next ? 'welcome.next' : 'welcome.start')}
            onPress={() => (next ? setSlide(next) : finish())}
          />
          <View style={styles.skip}>
            {next && (
              <Button
                kind="quietWhite"
                small
                label={t('welcome.skip')}
                onPress={finish}
              />
            )}
          </View>
        </>
      }
    />
  );
}

const useStyles = themedStyles(palette => ({
  dots: { marginBottom: 12 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: palette.glassLine,
  },
  current: { width: 24, backgroundColor: palette.onBrand },
  // Its room is kept on the last slide, so the main button stays under the thumb.
  skip: { minHeight: sizes.touch },
}));
