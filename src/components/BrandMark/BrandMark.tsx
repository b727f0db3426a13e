import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/theme';
import { keyPath } from './keyPath';

/** The app's icon, for a green ground. */
export function BrandMark({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 156 156" aria-hidden>
      <Rect width={156} height={156} rx={36} fill={palette.glass} />
      <Path
        d={keyPath}
        transform="translate(28 28)"
        fill={palette.onBrand}
        fillRule="evenodd"
      />
    </Svg>
  );
}
