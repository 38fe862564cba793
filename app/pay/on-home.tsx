import type { ReactNode } from 'react';

export function OrderNotices(): ReactNode {
  return null;
}

export function BuyAgain(): ReactNode {
  return null;
}
