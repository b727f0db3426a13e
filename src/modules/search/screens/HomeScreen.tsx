import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/Layout/Layout';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { OfflineBanner, PageShell } from '@/components/Page/parts';
import { ResumeBooking } from '@/components/ResumeBooking/ResumeBooking';
import { floating, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { HomeHeader } from '../components/HomeHeader';
import { LicenceReminder } from '../components/LicenceReminder';
import { MapButton } from '../components/MapButton';
import { ResultList } from '../components/ResultList';
import { ResultsBar } from '../components/ResultsBar';
import { usePhonePlace } from '../hooks/usePhonePlace';
import { useResults } from '../hooks/useResults';

export function HomeScreen() {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { problem: locateProblem, lookAgain } = usePhonePlace();
  const results = useResults();
  const { data, wish } = results;

  const askForPlace = !wish && locateProblem && (
    <StateMessage
      icon="location-outline"
      title={t('place.ask')}
      text={t('place.askHint', { reason: t(`location.${locateProblem}`) })}
      action={{
        label: t('place.title'),
        onPress: () => navigation.navigate('PlaceSearch'),
      }}
    />
  );
  return (
    <PageShell darkTop>
      <View style={styles.behindPull} />
      <View style={{ paddingTop: top }}>
        <OfflineBanner />
      </View>
      <ResultList results={results} instead={askForPlace} onPull={lookAgain}>
        <HomeHeader />
        <Column gap={14} style={styles.lead}>
          <ResumeBooking />
          <LicenceReminder />
          {wish && <ResultsBar results={results} />}
        </Column>
      </ResultList>
      {!!data && data.length > 1 && <MapButton style={styles.mapButton} />}
    </PageShell>
  );
}

const useStyles = themedStyles(palette => ({
  behindPull: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    backgroundColor: palette.brand,
  },
  lead: { paddingHorizontal: sizes.gutter, paddingTop: 18, paddingBottom: 14 },
  mapButton: {
    ...floating,
    position: 'absolute',
    bottom: 16,
    alignSelf: 'center',
  },
}));
