import { View } from 'react-native';
import { Text } from '../Text/Text';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

type Props = {
  text: string;
  footnote: string;
  look: 'own' | 'theirs' | 'failed';
};

export function Bubble({ text, footnote, look }: Props) {
  const styles = useStyles();
  const footInk = (
    { own: 'onBrandMuted', theirs: 'muted', failed: 'danger' } as const
  )[look];
  return (
    <View
      style={[
        styles.bubble,
        look === 'theirs' ? styles.left : styles.right,
        styles[look],
      ]}
    >
      <Text
        selectable
        variant="field"
        colour={look === 'own' ? 'onBrand' : 'text'}
      >
        {text}
      </Text>
      <Text variant="meta" colour={footInk} style={styles.footnote}>
        {footnote}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 13,
    paddingTop: 8,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: radius.large,
    backgroundColor: palette.surface,
  },
  left: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  right: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  own: { borderColor: palette.brand, backgroundColor: palette.brand },
  theirs: { borderColor: palette.fieldLine },
  failed: { borderColor: palette.danger },
  footnote: { textAlign: 'right' },
}));
