import { StyleSheet } from 'react-native';
import { PublicPhoto } from '@/components/Photo/Photo';
import { radius } from '@/theme/metrics';

export function CarThumb({ photoUrl }: { photoUrl: string | undefined }) {
  return <PublicPhoto photoUrl={photoUrl} style={styles.thumb} />;
}

const styles = StyleSheet.create({
  thumb: { width: 60, height: 46, borderRadius: radius.field },
});
