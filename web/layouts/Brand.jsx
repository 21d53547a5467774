import { Avatar, Group, Text } from '@mantine/core';
import { IoCheckmarkSharp, IoScan } from 'react-icons/io5';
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
        styles={{ image: { objectFit: 'contain', background: 'white' } }}
      >
        <IoScan size={26} aria-hidden />
        <IoCheckmarkSharp size={14} aria-hidden style={{ position: 'absolute' }} />
      </Avatar>
      <Text fw={700} size="lg" lh={1.2} lineClamp={2}>
        {name}
      </Text>
    </Group>
  );
}
