import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { floating, radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

function Pill({ isError, text }: { isError: boolean; text?: string }) {
  const styles = useStyles();
  const colour = isError ? 'onBrand' : 'page';
  return (
    <Row role="status" style={[styles.pill, isError && styles.error]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        colour={colour}
      />
      <Text variant="row" colour={colour}>
        {text}
      </Text>
    </Row>
  );
}

const drawToast = ({ type, text1, isVisible }: ToastConfigParams<unknown>) =>
  isVisible && <Pill isError={type === 'error'} text={text1} />;

const config = { success: drawToast, error: drawToast };

/** Over the header, so that what has just changed stays in sight. Taps go through. */
export function Toasts() {
  return (
    <Toast
      config={config}
      topOffset={useSafeAreaInsets().top + 6}
      visibilityTime={3000}
    />
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    ...floating,
    alignSelf: 'stretch',
    marginHorizontal: 10,
    paddingHorizontal: 14,
    paddingVertical: 15,
    borderRadius: radius.card,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  error: { backgroundColor: palette.count },
}));
