import { useTranslation } from 'react-i18next';
import type { Profile } from '@domain/records/people';
import { Callout } from '@/components/Callout/Callout';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { Avatar } from '@/components/Person/Avatar';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

type TallyProps = { label: string; value: string; starred?: boolean };

function Tally({ label, value, starred }: TallyProps) {
  return (
    <Column accessible gap={2} grow style={useStyles().figure}>
      <Row gap={4} justify="center">
        {starred && <Icon name="star" size={16} colour="amber" />}
        <Text variant="section" colour="brandText">
          {value}
        </Text>
      </Row>
      <Text variant="meta" colour="muted" centred>
        {label}
      </Text>
    </Column>
  );
}

export function PersonSummary({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['account', 'common']);
  const { rating, number, time } = useFormat();
  const { hostCancellations: count, tripsHosted } = profile;
  const isRated = profile.ratingCount > 0;
  return (
    <>
      <Row justify="center">
        <Avatar person={profile} size={96} />
      </Row>
      <Column gap={0}>
        <Text role="heading" variant="total" centred>
          {profile.displayName}
        </Text>
        <Text colour="muted" centred>
          {t('person.joined', {
            month: time(profile.createdAt, 'UTC', 'month'),
          })}
        </Text>
      </Column>
      <Column gap={8}>
        <Row align="stretch">
          <Tally
            label={t('person.rating')}
            value={
              isRated ? rating(profile.ratingAvg) : t('common:rating.none')
            }
            starred={isRated}
          />
          <Tally
            label={t('person.rented')}
            value={number(profile.tripsRented)}
          />
          <Tally label={t('person.hosted')} value={number(tripsHosted)} />
        </Row>
        {count > 0 && (
          <Callout tone="waiting" text={t('person.cancellations', { count })} />
        )}
        {count === 0 && tripsHosted > 0 && (
          <Callout
            icon="checkmark-circle-outline"
            text={t('person.noCancellations')}
          />
        )}
      </Column>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  figure: {
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
}));
