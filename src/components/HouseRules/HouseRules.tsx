import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function HouseRules({ rules }: { rules: string[] }) {
  return rules.map((rule, index) => (
    <Row key={index} align="flex-start">
      <Icon name="checkmark-circle" colour="brandText" />
      <Text>{rule}</Text>
    </Row>
  ));
}
