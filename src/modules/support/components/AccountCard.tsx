import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import type { Profile, User } from '@domain/records/people';
import { Badge } from '@/components/Badge/Badge';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Column, Row } from '@/components/Layout/Layout';
import { Avatar } from '@/components/Person/Avatar';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePerson } from '@/hooks/usePerson';
import { Fact } from './Fact';
import { LicenceBadge } from './LicenceBadge';
import { SuspendButton } from './moderated';
import { WithRecord } from './WithRecord';

/** What only support and the user may read. A deleted user has none of it left. */
export function AccountCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  const { id: userId, deleted, createdAt } = profile;
  return (
    <Card>
      <Row gap={12}>
        <Avatar person={profile} />
        <Column gap={0} grow>
          <Text variant="section">{usePerson(userId).name}</Text>
          <Text variant="meta" colour="muted">
            {t('user.joined', {
              day: format.time(createdAt, getTimeZone(), 'fullDate'),
            })}
          </Text>
        </Column>
      </Row>
      {!deleted && (
        <WithRecord from="users" id={userId}>
          {user => <PrivateFacts user={user} />}
        </WithRecord>
      )}
    </Card>
  );
}

function PrivateFacts({ user }: { user: User }) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { id: userId, email, phone, licence } = user;
  return (
    <>
      <Row wrap gap={6}>
        {user.suspended && <Badge tone="stopped" label={t('user.suspended')} />}
        {user.unpaidClaimIds.length > 0 && (
          <Badge tone="stopped" label={t('user.owes')} />
        )}
        <LicenceBadge licence={licence} />
        {user.isHost && <Badge tone="done" label={t('parts.host')} />}
        {user.isSupport && <Badge tone="done" label={t('user.support')} />}
      </Row>
      {!!email && <Fact label={t('user.email')} value={email} />}
      {!!phone && <Fact label={t('user.phone')} value={phone} />}
      <Fact label={t('user.id')} value={userId} />
      {licence && (
        <Button
          small
          kind="outline"
          label={t('user.licence')}
          onPress={() => navigation.navigate('DeskLicence', { userId })}
        />
      )}
      <SuspendButton userId={userId} />
    </>
  );
}
