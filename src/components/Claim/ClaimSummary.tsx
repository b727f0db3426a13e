import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isDropped } from '@domain/claims/claim';
import type { Claim } from '@domain/records/claims';
import type { Booking, Party } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { RuledCard } from '../Card/Card';
import { privateShot, useAngleName } from '../Evidence/shots';
import { ShotTile } from '../Evidence/ShotTile';
import { IconCircle } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Figure } from '../Price/Figure';
import { Text } from '../Text/Text';
import { ClaimBadge, claimIcons } from './ClaimBadge';
import { LateDetails } from './LateDetails';

type StatementProps = {
  by: Party | 'support';
  text: string;
  photoUrls?: string[];
};

function Statement({ by, text, photoUrls = [] }: StatementProps) {
  const { t } = useTranslation('claims');
  const from = t(`summary.${by}`);
  return (
    <Column gap={6} style={styles.part}>
      <Text variant="capital" colour="muted">
        {from}
      </Text>
      <Text>{text}</Text>
      {photoUrls.length > 0 && (
        <Row wrap style={styles.photos}>
          {photoUrls.map((photoUrl, index) => (
            <ShotTile
              key={photoUrl}
              shot={privateShot(
                photoUrl,
                t('summary.photo', { from, number: index + 1 }),
              )}
              style={styles.photo}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

type Props = { claim: Claim; booking: Booking };

/** What is claimed, where it stands, and what each side has said. */
export function ClaimSummary({ claim, booking }: Props) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const angleName = useAngleName();
  const { type, angle, amount, askedAmount, currency } = claim;
  return (
    <RuledCard>
      <Column style={styles.part}>
        <Row gap={12}>
          <IconCircle name={claimIcons[type]} />
          <Column gap={0} grow>
            <Text variant="heading">
              {t(`types.${type}`)}
              {angle && ` · ${angleName(angle)}`}
            </Text>
            <Text variant="meta" colour="muted">
              {format.time(claim.createdAt, booking.timezone)}
            </Text>
          </Column>
        </Row>
        <Row wrap justify="space-between">
          <Figure
            amount={amount}
            currency={currency}
            colour={isDropped(claim) ? 'muted' : 'brandText'}
            style={isDropped(claim) && styles.struck}
          />
          <ClaimBadge stage={claim.stage} />
        </Row>
        {amount < askedAmount && (
          <Text colour="muted">
            {t('summary.reduced', {
              amount: format.money(askedAmount, currency),
            })}
          </Text>
        )}
      </Column>
      {type === 'late' ? (
        <Column style={styles.part}>
          <LateDetails booking={booking} />
        </Column>
      ) : (
        <Statement by="host" text={claim.note} photoUrls={claim.photoUrls} />
      )}
      {!!claim.renterNote && (
        <Statement
          by="renter"
          text={claim.renterNote}
          photoUrls={claim.renterPhotoUrls}
        />
      )}
      {!!claim.supportReason && (
        <Statement by="support" text={claim.supportReason} />
      )}
    </RuledCard>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: 16 },
  struck: { textDecorationLine: 'line-through' },
  photos: { marginTop: 4 },
  photo: { width: '31%' },
});
