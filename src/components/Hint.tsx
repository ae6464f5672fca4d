import type { IconName } from '@/design/icons';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** A quiet line of explanation, such as who can see a value. */
export function Hint({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
