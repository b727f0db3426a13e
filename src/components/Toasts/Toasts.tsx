import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { floating, radius } from '@/theme/metrics';
import { Callout } from '../Callout/Callout';

const drawToast = ({ type, text1, isVisible }: ToastConfigParams<unknown>) =>
  isVisible && (
    <View role="status" style={styles.toast}>
      {type === 'error' ? (
        <Callout tone="stopped" icon="alert-circle" title={text1} />
      ) : (
        <Callout tone="good" icon="checkmark-circle" title={text1} />
      )}
    </View>
  );

const config = { success: drawToast, error: drawToast };

export function Toasts() {
  // Under the header, so that it never covers the back button.
  return (
    <Toast
      config={config}
      topOffset={useSafeAreaInsets().top + 60}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create({
  toast: { ...floating, width: '90%', borderRadius: radius.field },
});
