import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Party } from '@domain/records/trips';
import { usePerson } from '@/hooks/usePerson';
import { Tappable } from '../Button/Tappable';
import { Column, Row } from '../Layout/Layout';
import { RatingSummary } from '../Rating/Rating';
import { Text } from '../Text/Text';
import { Avatar } from './Avatar';

type Props = { userId: string; party: Party; aside?: ReactNode };

/** Who someone is on a trip, leading to their public page. */
export function PersonRow({ userId, party, aside }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, name } = usePerson(userId, { keep: true });
  const count = profile?.[party === 'host' ? 'tripsHosted' : 'tripsRented'];
  // Someone with trips behind them is not new, even with no rating yet.
  const rating =
    profile &&
    !profile.deleted &&
    (profile.ratingCount > 0 || !count) &&
    profile;
  return (
    <Row>
      <Tappable
        onPress={() => navigation.navigate('Person', { userId })}
        style={styles.person}
      >
        <Row gap={12}>
          <Avatar person={profile} />
          <Column gap={2} grow>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Row gap={4} wrap>
              <Text variant="meta" colour="muted">
                {t(`person.${party}`)}
                {count ? ` · ${t('person.trips', { count })}` : ''}
                {rating && ' ·'}
              </Text>
              {rating && <RatingSummary rating={rating} />}
            </Row>
          </Column>
        </Row>
      </Tappable>
      {aside}
    </Row>
  );
}

const styles = StyleSheet.create({ person: { flex: 1 } });
