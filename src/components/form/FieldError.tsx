import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="dangerText" />
      <Text variant="smallBold" color="dangerText">
        {message}
      </Text>
    </Row>
  );
}
