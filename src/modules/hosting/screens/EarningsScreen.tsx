import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button/IconButton';
import { Loaded } from '@/components/Loaded/Loaded';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { Text } from '@/components/Text/Text';
import type { ScreenProps } from '@/navigation/routes';
import { StatementButton } from '../components/StatementButton';
import { YearOfEarnings } from '../components/YearOfEarnings';
import { useEarnings } from '../hooks/useEarnings';

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>) {
  const { t } = useTranslation('hosting');
  const { source, year, setYear, lastYear, view } = useEarnings();
  return (
    <PlainPage
      title={t('earnings.title')}
      footer={view && <StatementButton view={view} />}
      actions={
        <>
          <IconButton
            on="tint"
            icon="chevron-back"
            label={t('earnings.previousYear')}
            onPress={() => setYear(year - 1)}
          />
          <Text variant="heading" aria-live="polite">
            {year}
          </Text>
          <IconButton
            on="tint"
            icon="chevron-forward"
            label={t('earnings.nextYear')}
            disabled={year >= lastYear}
            onPress={() => setYear(year + 1)}
          />
        </>
      }
    >
      <Loaded source={source}>
        {() =>
          view ? (
            <YearOfEarnings view={view} />
          ) : (
            <StateMessage
              icon="stats-chart-outline"
              title={t('earnings.none', { year })}
              text={t('earnings.noneHint')}
              action={{
                kind: 'outline',
                label: t('earnings.seeCars'),
                onPress: () => navigation.navigate('Fleet'),
              }}
            />
          )
        }
      </Loaded>
    </PlainPage>
  );
}
