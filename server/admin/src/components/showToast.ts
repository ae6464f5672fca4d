import { notifications } from '@mantine/notifications';
import { getColor, type Tone } from '../design/colors.ts';

export function showToast(title: string, tone: Tone = 'success'): void {
  notifications.show({
    title,
    message: null,
    color: getColor(`${tone}-text`),
    withBorder: true,
    withCloseButton: false,
  });
}
