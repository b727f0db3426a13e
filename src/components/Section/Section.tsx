import type { ReactNode } from 'react';
import { themedStyles } from '@/theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = {
  title: string;
  icon?: IconName;
  /** A small capital label in place of a heading. */
  quiet?: boolean;
  /** A rule above it, as under a photo header. */
  ruled?: boolean;
  aside?: ReactNode;
  children: ReactNode;
};

export function Section({ title, icon, quiet, ruled, aside, children }: Props) {
  const styles = useStyles();
  return (
    <Column gap={quiet ? 8 : 12} style={ruled && styles.ruled}>
      <Row>
        {icon && <Icon name={icon} colour="brandText" />}
        <Text
          role="heading"
          variant={quiet ? 'capital' : 'section'}
          colour={quiet ? 'muted' : 'text'}
          grow
        >
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  ruled: { paddingTop: 20, borderTopWidth: 1, borderTopColor: palette.line },
}));
