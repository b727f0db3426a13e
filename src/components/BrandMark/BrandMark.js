import { jsx as _jsx, jsxs as _jsxs } from "react/jsx-runtime";
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/theme';
import { keyPath } from './keyPath';
/** The app's icon. On a green page its tile melts away and leaves the key. */
export function BrandMark({ size }) {
    const palette = usePalette();
    return (_jsxs(Svg, { width: size, height: size, viewBox: "0 0 156 156", "aria-hidden": true, children: [_jsx(Rect, { width: 156, height: 156, rx: 36, fill: palette.brand }), _jsx(Path, { d: keyPath, transform: "translate(28 28)", fill: palette.onBrand, fillRule: "evenodd" })] }));
}
