import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { compact, isEqual } from 'es-toolkit';
import type { LogEntry } from '@domain/records/support';
import { ListRow } from '@/components/ListRow/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { usePerson } from '@/hooks/usePerson';
import type { Routes } from '@/navigation/routes';

function useOpenSubject({
  subject: { kind, id },
  partyIds: [userId],
}: LogEntry) {
  const { dispatch } = useNavigation();
  const isHere = isEqual(useRoute().params, { userId });
  const opener =
    <Name extends keyof Routes>(name: Name, params: Routes[Name]) =>
    () =>
      dispatch(StackActions.push(name, params));
  switch (kind) {
    case 'trip':
      return opener('DeskTrip', { bookingId: id });
    case 'claim':
      return opener('DeskClaim', { claimId: id });
    case 'case':
      return opener('DeskCase', { caseId: id });
    default:
      return userId && !isHere ? opener('DeskUser', { userId }) : undefined;
  }
}

export function LogRow({ item }: { item: LogEntry }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  const {
    action,
    actorId,
    at,
    money,
    partyIds: [partyId],
    reason,
  } = item;
  const [actor, party] = [usePerson(actorId), usePerson(partyId)];
  const stamp = t('log.stamp', {
    name: actorId ? actor.name : t('log.operator'),
    time: format.time(at, getTimeZone(), 'shortMoment'),
  });
  return (
    <ListRow
      title={compact([
        t(`actions.${action}.done`),
        money && format.money(money.amount, money.currency),
        partyId && party.name,
      ]).join(' · ')}
      detail={compact([reason, stamp]).join('\n')}
      onPress={useOpenSubject(item)}
    />
  );
}
