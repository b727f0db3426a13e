import { useTranslation } from 'react-i18next';
import type { IdentityProvider } from '@domain/records/account';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { Icon } from '@/components/Icon/Icon';
import { googleColours } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';
import { GoogleMark } from './GoogleMark';

type Props = Omit<ButtonProps, 'label'> & { provider: IdentityProvider };

const marks = {
  apple: <Icon name="logo-apple" colour="onBrand" />,
  google: <GoogleMark />,
};

/** In each provider's own dark style, since neither allows a brand's colours. */
export function PlatformButton({ provider, ...button }: Props) {
  const { t } = useTranslation('account');
  return (
    <Button
      leading={marks[provider]}
      label={t(`signIn.${provider}`)}
      style={useStyles()[provider]}
      {...button}
    />
  );
}

const useStyles = themedStyles(palette => ({
  apple: {
    borderWidth: 1,
    borderColor: palette.text,
    backgroundColor: palette.shade,
  },
  google: {
    borderWidth: 1,
    borderColor: googleColours.outline,
    backgroundColor: googleColours.button,
  },
}));
