import { View } from 'react-native';
import type { Edge } from '@domain/spanEdits';
import type { Span } from '@domain/time';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Tappable } from '../Button/Tappable';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export const edges = ['start', 'end'] as const;

type Props = {
  span: Span;
  zone: string;
  labels: Record<Edge, string>;
  chosen: Edge;
  onChoose(edge: Edge): void;
};

/** Says which end of the span a tap on the calendar will set. */
export function EdgeTabs({ span, zone, labels, chosen, onChoose }: Props) {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Row gap={10} align="stretch" role="tablist">
      {edges.map(edge => (
        <Tappable
          key={edge}
          role="tab"
          aria-selected={edge === chosen}
          onPress={() => onChoose(edge)}
          style={[styles.tab, edge === chosen && styles[`${edge}Chosen`]]}
        >
          <Row gap={6}>
            <View style={[styles.dot, styles[edge]]} />
            <Text variant="capital" colour="muted">
              {labels[edge]}
            </Text>
          </Row>
          <Text variant="row">{format.time(span[edge], zone, 'date')}</Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  tab: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: palette.line,
  },
  startChosen: {
    borderColor: palette.brandText,
    backgroundColor: palette.brandTint,
  },
  endChosen: {
    borderColor: palette.amber,
    backgroundColor: palette.tones.waiting.fill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  start: { backgroundColor: palette.brandText },
  end: { backgroundColor: palette.amber },
}));
