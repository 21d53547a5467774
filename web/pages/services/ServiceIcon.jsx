import { ThemeIcon } from '@mantine/core';
import {
  IoBarcodeOutline,
  IoCarOutline,
  IoCartOutline,
  IoConstructOutline,
  IoCubeOutline,
  IoGiftOutline,
  IoKeyOutline,
  IoPeopleOutline,
  IoPricetagOutline,
  IoShieldCheckmarkOutline,
  IoTicketOutline,
  IoTimeOutline,
} from 'react-icons/io5';

const USE_CASE_ICONS = {
  tickets: IoTicketOutline,
  access: IoKeyOutline,
  inventory: IoCubeOutline,
  assets: IoConstructOutline,
  logistics: IoCarOutline,
  attendance: IoTimeOutline,
  patrols: IoShieldCheckmarkOutline,
  leads: IoPeopleOutline,
  coupons: IoGiftOutline,
  priceAudits: IoPricetagOutline,
  orders: IoCartOutline,
};

export function ServiceIcon({ use, archived }) {
  const Icon = USE_CASE_ICONS[use] ?? IoBarcodeOutline;
  return (
    <ThemeIcon variant="light" size={40} color={archived ? 'neutral' : 'accent'}>
      <Icon size={20} aria-hidden />
    </ThemeIcon>
  );
}
