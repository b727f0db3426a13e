import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';

/** An amount cannot wrap, and a narrow phone fits this many large characters. */
const MOST_LARGE = 14;

/** The sum that a page is about. */
export function Figure(props: { amount: number; currency: string }) {
  const text = useFormat().money(props.amount, props.currency);
  return (
    <Text
      variant={text.length > MOST_LARGE ? 'total' : 'display'}
      colour="brandText"
    >
      {text}
    </Text>
  );
}
