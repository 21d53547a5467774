import { notifications } from '@mantine/notifications';

/** A light notice that goes away by itself. */
export function showNotice(message, tone = 'good') {
  notifications.show({ message, color: tone, withBorder: true, withCloseButton: false });
}

export function showFailure(error) {
  showNotice(error.message, 'bad');
}
