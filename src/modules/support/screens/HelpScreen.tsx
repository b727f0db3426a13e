import { useTranslation } from 'react-i18next';
import { casesOfUser } from '@domain/queries/support';
import { Button } from '@/components/Button/Button';
import { ListRow } from '@/components/ListRow/ListRow';
import { Loaded } from '@/components/Loaded/Loaded';
import { ShowMore } from '@/components/Loaded/ShowMore';
import { PlainPage } from '@/components/Page/PlainPage';
import { RowGroup } from '@/components/Section/RowGroup';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { toast } from '@/helpers/toast';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useMe } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { useDevice } from '@/providers/outside';
import { AboutTrip } from '../components/AboutTrip';
import { CaseCard } from '../components/CaseCard';
import { CommonQuestions } from '../components/CommonQuestions';

function MailRow({ address }: { address: string }) {
  const { t } = useTranslation('support');
  const device = useDevice();
  return (
    <RowGroup title={t('help.otherWays')}>
      <ListRow
        icon="mail-outline"
        title={t('help.mail')}
        detail={address}
        onPress={() =>
          device
            .openUrl(`mailto:${address}`)
            .catch(() => toast(t('help.noMailApp'), 'error'))
        }
      />
    </RowGroup>
  );
}

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation('support');
  const me = useMe();
  const address = useAppStatus().data?.supportEmail;
  const cases = usePagedList(limit => casesOfUser(me.id, limit), {
    first: 4,
    keep: true,
  });
  return (
    <PlainPage
      title={t('help.title')}
      footer={
        <Button
          icon="chatbubble-ellipses-outline"
          label={t('ask.title')}
          onPress={() => navigation.navigate('AskSupport')}
        />
      }
    >
      {cases.data?.length !== 0 && (
        <Section quiet title={t('help.yours')}>
          <Loaded source={cases}>
            {all =>
              all.map(each => (
                <CaseCard key={each.id} supportCase={each}>
                  {!each.report && <AboutTrip bookingId={each.bookingId} />}
                </CaseCard>
              ))
            }
          </Loaded>
          <ShowMore list={cases} />
        </Section>
      )}
      <CommonQuestions />
      {!!address && <MailRow address={address} />}
      <Text variant="meta" colour="muted">
        {t('help.emergency')}
      </Text>
    </PlainPage>
  );
}
