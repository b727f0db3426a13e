import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { RuledCard } from '@/components/Card/Card';
import { Gradient } from '@/components/Gradient/Gradient';
import { InboxButton } from '@/components/InboxButton/InboxButton';
import { Row } from '@/components/Layout/Layout';
import { Headline } from '@/components/Text/Headline';
import { useMe } from '@/hooks/useMe';
import { floating, radius, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { PlanRow } from './PlanRow';
import { TypeTabs } from './TypeTabs';

/** How much of the place and time bar lies on the green. */
const OVERHANG = 49;

export function HomeHeader() {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const greeting = t('home.greeting', { name: me.displayName.split(' ')[0] });
  return (
    <View>
      <View style={styles.green}>
        <Gradient kind="brand" />
        <Row gap={2} style={styles.greeting}>
          <Headline role="heading" colour="onBrand" numberOfLines={2} grow>
            {greeting}
          </Headline>
          <IconButton
            on="green"
            icon="heart-outline"
            label={t('favourites.title')}
            onPress={() => navigation.navigate('Favourites')}
          />
          <InboxButton />
        </Row>
        <TypeTabs />
      </View>
      <RuledCard style={styles.bar}>
        <PlanRow part="where" />
        <PlanRow part="when" />
      </RuledCard>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  green: {
    paddingBottom: OVERHANG + 12,
    borderBottomLeftRadius: radius.page,
    borderBottomRightRadius: radius.page,
    backgroundColor: palette.brand,
    overflow: 'hidden',
  },
  greeting: {
    paddingLeft: sizes.gutter,
    paddingRight: 16,
    paddingTop: 12,
    paddingBottom: 8,
  },
  bar: {
    ...floating,
    marginTop: -OVERHANG,
    marginHorizontal: sizes.gutter,
    overflow: 'visible',
  },
}));
