import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ListedPlace } from '@domain/api/search';
import { limits } from '@domain/limits';
import { useAnswer } from '@/hooks/useAnswer';
import { useLanguageChoice } from '@/hooks/useFormat';
import { IconButton } from '../Button/IconButton';
import { TextBox } from '../Field/TextField';
import type { IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Loaded } from '../Loaded/Loaded';
import { StateMessage } from '../Loaded/StateMessage';

const TYPING_PAUSE = 200;

type OnPick = { onPick(place: ListedPlace): void };

export function PlaceRows({
  places,
  icon = 'location-outline',
  onPick,
}: OnPick & { places: ListedPlace[]; icon?: IconName }) {
  return (
    <Column gap={0}>
      {places.map(place => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lng}`}
          icon={icon}
          title={place.name}
          detail={[place.region, place.countryName].filter(Boolean).join(', ')}
          onPress={() => onPick(place)}
        />
      ))}
    </Column>
  );
}

function Matches({ text, onPick }: OnPick & { text: string }) {
  const { t } = useTranslation('search');
  const language = useLanguageChoice();
  const [asked, setAsked] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  const found = useAnswer('places.find', { text: asked, language });

  // The last matches stay while the next load, so the list does not blink.
  const [last, setLast] = useState(found.data);
  if (found.data && found.data !== last) {
    setLast(found.data);
  }
  return (
    <Loaded source={found.refusal ? found : { ...found, data: last }}>
      {places =>
        places.length > 0 ? (
          <PlaceRows places={places} onPick={onPick} />
        ) : (
          <StateMessage
            icon="search-outline"
            tone="done"
            title={t('place.none')}
            text={t('place.noneHint')}
          />
        )
      }
    </Loaded>
  );
}

type Props = OnPick & {
  autoFocus?: boolean;
  /** Shown in place of the matches while nothing is typed. */
  children: ReactNode;
};

/** A box that finds a town or city by name. */
export function PlaceFinder({ autoFocus, onPick, children }: Props) {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  function pick(place: ListedPlace) {
    Keyboard.dismiss();
    setText('');
    onPick(place);
  }
  return (
    <Column>
      <TextBox
        label={t('place.field')}
        placeholder={t('place.placeholder')}
        icon="search"
        value={text}
        onChangeText={setText}
        maxLength={limits.name}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        aside={
          text !== '' && (
            <IconButton
              icon="close-circle"
              colour="muted"
              label={t('place.clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
      {text.trim() ? <Matches text={text.trim()} onPick={pick} /> : children}
    </Column>
  );
}
