import { useTranslation } from 'react-i18next';
import { reviewsOfPerson } from '@domain/queries/core';
import { Loaded } from '@/components/Loaded/Loaded';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { ReviewList } from '@/components/Rating/ReviewList';
import { Section } from '@/components/Section/Section';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { PersonSummary } from '../components/PersonSummary';
import { SafetyRows } from '../components/SafetyRows';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useTranslation(['account', 'common']);
  const { userId } = route.params;
  const isOwn = useMe().id === userId;
  const person = useRecord('profiles', userId, { keep: true });
  return (
    <PlainPage title={t(isOwn ? 'profile.publicPage' : 'person.title')}>
      <Loaded source={person}>
        {profile =>
          profile.deleted ? (
            <StateMessage
              icon="person-outline"
              tone="done"
              title={t('common:deletedUser')}
              text={t('person.deleted')}
            />
          ) : (
            <>
              <PersonSummary profile={profile} />
              <Section title={t('person.reviews')}>
                <ReviewList queryOf={limit => reviewsOfPerson(userId, limit)} />
              </Section>
              {!isOwn && <SafetyRows profile={profile} />}
            </>
          )
        }
      </Loaded>
    </PlainPage>
  );
}
