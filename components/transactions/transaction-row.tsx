import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { markOf, statusLabel } from '@/constants/services';
import type { Transaction } from '@/domain/api/transactions';
import { formatMoment } from '@/domain/dates';
import { formatNaira } from '@/domain/money';
import { isCredit } from '@/domain/transactions';

export function TransactionRow({
  transaction,
  now,
  onPress,
}: {
  transaction: Transaction;
  now: Date;
  onPress: () => void;
}): ReactNode {
  const { type, status, details, amount_kobo, created_at } = transaction;
  const moneyMoved = status === 'success' || (status === 'pending' && !isCredit(type));
  const sign = isCredit(type) ? '+' : '−';
  return (
    <Row
      mark={markOf(transaction)}
      title={details.title}
      subtitle={`${formatMoment(created_at, now)} · ${statusLabel(transaction)}`}
      value={`${moneyMoved ? sign : ''}${formatNaira(amount_kobo)}`}
      valueColor={!moneyMoved ? 'muted' : isCredit(type) ? 'success' : 'text'}
      onPress={onPress}
    />
  );
}
