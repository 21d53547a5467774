import { Avatar, Group, Text } from '@mantine/core';
import { IoScan } from 'react-icons/io5';
import { useBrand } from '../session/useSession.js';

export function Brand() {
  const { name, logoUrl } = useBrand();
  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      <Avatar
        src={logoUrl}
        alt=""
        variant="filled"
        color="accent"
        radius={10}
        size={36}
        styles={{ image: { objectFit: 'contain' } }}
      >
        <IoScan size={22} aria-hidden />
      </Avatar>
      <Text fw={700} size="lg" truncate>
        {name}
      </Text>
    </Group>
  );
}
