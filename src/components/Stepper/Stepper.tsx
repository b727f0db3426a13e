import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clamp } from 'es-toolkit';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Text } from '../Text/Text';

type Props = {
  label: string;
  detail?: string;
  value: number;
  least: number;
  most: number;
  step?: number;
  show?(value: number): string;
  onChange(value: number): void;
};

export function Stepper({
  label,
  detail,
  value,
  least,
  most,
  step = 1,
  show = String,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const move = (by: number) => onChange(clamp(value + by, least, most));
  return (
    <ListRow
      title={label}
      detail={detail}
      aside={
        <Row gap={2}>
          <IconButton
            on="tint"
            icon="remove"
            label={t('decrease', { label })}
            disabled={value <= least}
            onPress={() => move(-step)}
          />
          <Text
            variant="heading"
            centred
            aria-live="polite"
            style={styles.value}
          >
            {show(value)}
          </Text>
          <IconButton
            on="tint"
            icon="add"
            label={t('increase', { label })}
            disabled={value >= most}
            onPress={() => move(step)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 44 } });
