import { useTranslation } from 'react-i18next';
import type { IdentityProvider } from '@domain/records/account';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { themedStyles } from '@/theme/theme';

type Props = Omit<ButtonProps, 'label'> & { provider: IdentityProvider };

/** In the providers' own black, since neither allows a brand's colours. */
export function PlatformButton({ provider, ...button }: Props) {
  const { t } = useTranslation('account');
  return (
    <Button
      icon={`logo-${provider}`}
      label={t(`signIn.${provider}`)}
      style={useStyles().black}
      {...button}
    />
  );
}

const useStyles = themedStyles(palette => ({
  black: {
    borderWidth: 1,
    borderColor: palette.text,
    backgroundColor: palette.shade,
  },
}));
