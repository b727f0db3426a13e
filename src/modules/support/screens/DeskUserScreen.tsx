import { useTranslation } from 'react-i18next';
import { carsOfHost } from '@domain/queries/core';
import {
  deskCasesOfUser,
  logAbout,
  tripsHostedBy,
  tripsRentedBy,
} from '@domain/queries/support';
import { Loaded } from '@/components/Loaded/Loaded';
import { PlainPage } from '@/components/Page/PlainPage';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { AccountCard } from '../components/AccountCard';
import { LogRow } from '../components/LogRow';
import { ModeratedCar } from '../components/moderated';
import { OwnCaseNote } from '../components/Parties';
import { RecordGroup } from '../components/RecordGroup';
import { CaseRow, TripRow } from '../components/rows';

export function DeskUserScreen({ route }: ScreenProps<'DeskUser'>) {
  const { t } = useTranslation('support');
  const { userId } = route.params;
  return (
    <PlainPage title={t('user.title')}>
      <Loaded source={useRecord('profiles', userId)}>
        {profile => (
          <>
            <OwnCaseNote userIds={[userId]} />
            <AccountCard profile={profile} />
            <RecordGroup
              title={t('user.rented')}
              of={userId}
              queryOf={tripsRentedBy}
              row={TripRow}
            />
            <RecordGroup
              title={t('user.hosted')}
              of={userId}
              queryOf={tripsHostedBy}
              row={TripRow}
            />
            <RecordGroup
              title={t('user.cars')}
              of={userId}
              queryOf={carsOfHost}
              row={ModeratedCar}
            />
            <RecordGroup
              title={t('trip.cases')}
              of={userId}
              queryOf={deskCasesOfUser}
              row={CaseRow}
            />
            <RecordGroup
              title={t('log.title')}
              of={userId}
              queryOf={logAbout}
              row={LogRow}
            />
          </>
        )}
      </Loaded>
    </PlainPage>
  );
}
