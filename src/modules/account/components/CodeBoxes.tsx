import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { range } from 'es-toolkit';
import { codeRules } from '@domain/signIn';
import { useFieldBox } from '@/components/Field/FieldFrame';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { themedStyles, useScheme } from '@/theme/theme';

type Props = { code: string; wrong: boolean; onType(text: string): void };

/** One unseen field lies over the boxes, so paste and autofill work as usual. */
export function CodeBoxes({ code, wrong, onType }: Props) {
  const { t } = useTranslation('account');
  const field = useFieldBox();
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {range(codeRules.digits).map(index => (
          <View
            key={index}
            style={[
              field.box,
              styles.box,
              index < code.length && (wrong ? field.wrong : styles.filled),
              index === code.length && field.focused,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={useScheme()}
        value={code}
        onChangeText={onType}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: 0,
  },
  filled: {
    borderColor: palette.brandText,
    backgroundColor: palette.brandTint,
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // Any tap lands after the last digit; and iOS ignores taps on a clear view.
    fontSize: 1,
    opacity: 0.02,
    color: 'transparent',
  },
}));
