import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { range } from 'es-toolkit';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = { step: number; steps: number; title: string; detail?: string };

export function StepBand({ step, steps, title, detail }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap={4} style={styles.band}>
      <Text variant="capital" colour="brandText">
        {t('step', { step, steps })}
      </Text>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {!!detail && <Text colour="muted">{detail}</Text>}
      <Row gap={6} style={styles.bars}>
        {range(steps).map(index => (
          <View
            key={index}
            style={[styles.bar, index >= step && styles.ahead]}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  band: {
    padding: 16,
    borderRadius: radius.large,
    backgroundColor: palette.brandTint,
  },
  bars: { marginTop: 8 },
  bar: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.brandText,
  },
  ahead: { opacity: 0.2 },
}));
