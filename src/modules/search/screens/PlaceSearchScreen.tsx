import { useTranslation } from 'react-i18next';
import { pick, uniqBy } from 'es-toolkit';
import type { ListedPlace } from '@domain/api/search';
import { LocateButton } from '@/components/AddressPicker/LocateButton';
import { PlaceFinder, PlaceRows } from '@/components/AddressPicker/PlaceFinder';
import { Button } from '@/components/Button/Button';
import { GreenPage } from '@/components/Page/GreenPage';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useDraft } from '@/hooks/useDraft';
import { placeAt, type SearchPlace } from '@/hooks/useSearchPlan';
import type { ScreenProps } from '@/navigation/routes';
import type { Draft } from '@/store/drafts';
import { useChoices } from '../hooks/useChoices';

const MOST_RECENTS = 6;
const recentPlaces: Draft<ListedPlace[]> = { key: 'recentPlaces', initial: [] };

export function PlaceSearchScreen({ navigation }: ScreenProps<'PlaceSearch'>) {
  const { t } = useTranslation('search');
  const { lookAround } = useChoices();
  const [recents, saveRecents, forgetRecents] = useDraft(recentPlaces);

  function searchFrom(place: SearchPlace) {
    // A slow fix may arrive after the renter has left.
    if (navigation.isFocused()) {
      lookAround(place);
      navigation.goBack();
    }
  }
  function choose(place: ListedPlace) {
    const latest = uniqBy(
      [place, ...recents],
      ({ lat, lng }) => `${lat} ${lng}`,
    );
    saveRecents(latest.slice(0, MOST_RECENTS));
    searchFrom(pick(place, ['name', 'lat', 'lng', 'timezone']));
  }

  return (
    <GreenPage title={t('place.title')}>
      <PlaceFinder autoFocus onPick={choose}>
        <LocateButton onLocated={here => searchFrom(placeAt(here))} />
        {recents.length > 0 && (
          <Section
            quiet
            title={t('place.recent')}
            aside={
              <Button
                kind="quiet"
                small
                label={t('place.clear')}
                spokenLabel={t('place.forget')}
                onPress={forgetRecents}
              />
            }
          >
            <PlaceRows places={recents} icon="time-outline" onPick={choose} />
          </Section>
        )}
      </PlaceFinder>
      <Text variant="meta" colour="muted" centred>
        {t('place.credit')}
      </Text>
    </GreenPage>
  );
}
