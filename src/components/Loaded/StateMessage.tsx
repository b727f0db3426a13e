import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';
import { Button, type ButtonProps } from '../Button/Button';
import { IconCircle, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: ButtonProps;
};

/** Stands where content would be: says why there is none, and offers a way on. */
export function StateMessage({ icon, tone, title, text, action }: Props) {
  return (
    <Column align="center" justify="center" style={styles.room}>
      <IconCircle name={icon} tone={tone} size={68} />
      <Column gap={4} style={styles.words}>
        <Text role="heading" variant="section" centred>
          {title}
        </Text>
        <Text colour="muted" centred>
          {text}
        </Text>
      </Column>
      {action && <Button small style={styles.action} {...action} />}
    </Column>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('states.loading')}
      color={usePalette().brandText}
      style={styles.room}
    />
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 28 },
  words: { maxWidth: 280, marginBottom: 4 },
  action: { minWidth: 160 },
});
