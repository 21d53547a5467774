import { Badge } from '@mantine/core';

export function Tag({ tone = 'neutral', icon: Icon, label }) {
  return (
    <Badge
      variant="light"
      color={tone}
      radius="sm"
      tt="none"
      fz="xs"
      fw={600}
      lts={0}
      h={24}
      px={8}
      miw="max-content"
      leftSection={Icon ? <Icon size={14} aria-hidden /> : null}
    >
      {label}
    </Badge>
  );
}
