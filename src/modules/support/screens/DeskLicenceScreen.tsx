import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEqual, pick } from 'es-toolkit';
import type { Licence, User } from '@domain/records/people';
import { Callout } from '@/components/Callout/Callout';
import { Card } from '@/components/Card/Card';
import type { Shot } from '@/components/Evidence/shots';
import { ShotTile } from '@/components/Evidence/ShotTile';
import { Row } from '@/components/Layout/Layout';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { PlainPage } from '@/components/Page/PlainPage';
import { PrivatePhoto } from '@/components/Photo/Photo';
import { countryName } from '@/helpers/countryName';
import { useFormat } from '@/hooks/useFormat';
import { useLeave } from '@/hooks/useLeave';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { DeskButton } from '../components/DeskButton';
import { Fact } from '../components/Fact';
import { LicenceBadge } from '../components/LicenceBadge';
import { OwnCaseNote } from '../components/Parties';

const detailsOf = (licence: Licence) =>
  pick(licence, ['number', 'country', 'expiry', 'photoUrl']);

/** Sharp and uncropped, since its small print is the point. */
const wholeShot = (photoUrl: string, label: string): Shot => ({
  label,
  draw: frame => (
    <PrivatePhoto
      {...frame}
      photoUrl={photoUrl}
      size="large"
      resizeMode="contain"
    />
  ),
});

function LicenceReview({ user, licence }: { user: User; licence: Licence }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  // Held still, so that an edit cannot slip in between the look and the tap.
  const [shown, setShown] = useState(detailsOf(licence));
  const shared = {
    grow: true,
    input: { userId: user.id, shown },
    onDone: useLeave(),
  };
  return (
    <PlainPage
      title={t('licence.title')}
      footer={
        licence.status === 'pending' && (
          <Row>
            <DeskButton {...shared} kind="danger" action="rejectLicence" />
            <DeskButton
              {...shared}
              kind="primary"
              action="verifyLicence"
              initial={{ reason: t('licence.matches') }}
            />
          </Row>
        )
      }
    >
      <OwnCaseNote userIds={[user.id]} />
      {!isEqual(shown, detailsOf(licence)) && (
        <Callout
          tone="waiting"
          icon="refresh-outline"
          text={t('licence.edited')}
          onPress={() => setShown(detailsOf(licence))}
        />
      )}
      <ShotTile shot={wholeShot(shown.photoUrl, t('licence.photo'))} />
      <Card>
        <Row>
          <LicenceBadge licence={licence} />
        </Row>
        <Fact label={t('licence.name')} value={user.displayName} />
        <Fact label={t('licence.number')} value={shown.number} />
        <Fact
          label={t('licence.country')}
          value={countryName(shown.country, format.locale) ?? shown.country}
        />
        <Fact label={t('licence.expiry')} value={format.day(shown.expiry)} />
        {!!licence.rejectionReason && (
          <Fact label={t('reason.label')} value={licence.rejectionReason} />
        )}
      </Card>
    </PlainPage>
  );
}

export function DeskLicenceScreen({ route }: ScreenProps<'DeskLicence'>) {
  const { t } = useTranslation('support');
  return (
    <LoadedPage
      title={t('licence.title')}
      source={useRecord('users', route.params.userId)}
    >
      {user =>
        user.licence && <LicenceReview user={user} licence={user.licence} />
      }
    </LoadedPage>
  );
}
