import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking, Party } from '@domain/records/trips';
import { Callout } from '@/components/Callout/Callout';
import { RuledCard } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { Avatar } from '@/components/Person/Avatar';
import { useMe } from '@/hooks/useMe';
import { usePerson } from '@/hooks/usePerson';

type Part = Party | 'asker' | 'reporter' | 'reported';

function PartyRow({ parts, userId }: { parts: Part[]; userId: string }) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { profile, name } = usePerson(userId);
  return (
    <ListRow
      leading={<Avatar person={profile} size={36} />}
      title={name}
      detail={parts.map(part => t(`parts.${part}`)).join(' · ')}
      onPress={() => navigation.navigate('DeskUser', { userId })}
    />
  );
}

/** Says before any typing what the server would refuse. */
export function OwnCaseNote({ userIds }: { userIds: string[] }) {
  const { t } = useTranslation('support');
  return (
    userIds.includes(useMe().id) && (
      <Callout
        tone="waiting"
        icon="hand-left-outline"
        text={t('refusals.ownCase')}
      />
    )
  );
}

type Props = {
  people: [Part, string][];
  askerId?: string;
  children?: ReactNode;
};

export function Parties({ people, askerId, children }: Props) {
  return (
    <>
      <OwnCaseNote userIds={people.map(([, userId]) => userId)} />
      <RuledCard>
        {children}
        {people.map(([part, userId]) => (
          <PartyRow
            key={part}
            parts={userId === askerId ? [part, 'asker'] : [part]}
            userId={userId}
          />
        ))}
      </RuledCard>
    </>
  );
}

export const sidesOf = ({ renterId, hostId }: Booking): Props['people'] => [
  ['renter', renterId],
  ['host', hostId],
];
