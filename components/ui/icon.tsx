import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { IconName } from '@/constants/services';
import { colors } from '@/constants/theme';

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = colors.text,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
