import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { compact } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import { carName } from '@domain/format';
import { NO_TRIP_AHEAD } from '@domain/licence';
import type { Claim } from '@domain/records/claims';
import type { User } from '@domain/records/people';
import type { SupportCase } from '@domain/records/support';
import type { Booking } from '@domain/records/trips';
import { Age } from '@/components/Age/Age';
import { claimIcons, stageTones } from '@/components/Claim/ClaimBadge';
import { ListRow } from '@/components/ListRow/ListRow';
import { Avatar } from '@/components/Person/Avatar';
import { PublicPhoto } from '@/components/Photo/Photo';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { usePerson } from '@/hooks/usePerson';
import { radius } from '@/theme/metrics';
import { useCaseTitle } from '../hooks/useCaseTitle';
import { caseIcons } from './CaseCard';

export function TripRow({ item }: { item: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useFormat().time(item.start, item.timezone, 'fullDate');
  return (
    <ListRow
      leading={
        <PublicPhoto photoUrl={item.car.photoUrl} style={styles.photo} />
      }
      title={carName(item.car)}
      detail={`${t(`statuses.${item.status}`)} · ${day}`}
      onPress={() => navigation.navigate('DeskTrip', { bookingId: item.id })}
    />
  );
}

export function CaseRow({ item }: { item: SupportCase }) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { id: caseId, kind, report, text, status } = item;
  const { name } = usePerson(report?.ownerId ?? item.userId);
  const gist = report
    ? t(`report.reasons.${report.reason}`)
    : truncate(text.replace(/\s+/g, ' '), { length: 70, omission: '…' });
  return (
    <ListRow
      icon={caseIcons[kind]}
      tone={status === 'open' ? 'waiting' : 'done'}
      title={useCaseTitle(item)}
      detail={compact([
        name,
        status === 'open' ? gist : t('cases.closed'),
      ]).join(' · ')}
      aside={<Age at={item.createdAt} />}
      onPress={() => navigation.navigate('DeskCase', { caseId })}
    />
  );
}

export function ClaimRow({ item }: { item: Claim }) {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const amount = useFormat().money(item.amount, item.currency);
  return (
    <ListRow
      icon={claimIcons[item.type]}
      tone={stageTones[item.stage]}
      title={`${t(`titles.${item.type}`)} · ${amount}`}
      detail={`${usePerson(item.renterId).name} · ${t(`stages.${item.stage}`)}`}
      aside={<Age at={item.createdAt} />}
      onPress={() => navigation.navigate('DeskClaim', { claimId: item.id })}
    />
  );
}

export function LicenceRow({ item }: { item: User }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  const navigation = useNavigation();
  const { neededAt = NO_TRIP_AHEAD, submittedAt = 0 } = item.licence ?? {};
  const wait = neededAt - useNow();
  return (
    <ListRow
      leading={<Avatar person={item} size={36} />}
      title={item.displayName}
      detail={
        neededAt === NO_TRIP_AHEAD
          ? t('licence.noTrip')
          : t(wait > 0 ? 'licence.tripIn' : 'licence.tripDue', {
              wait: format.duration(wait),
            })
      }
      tag={<Age at={submittedAt} />}
      onPress={() => navigation.navigate('DeskLicence', { userId: item.id })}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 36, height: 36, borderRadius: radius.field },
});
