import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Facts } from '@/components/ui/facts';
import { Box } from '@/components/ui/layout';
import { PinPad } from '@/components/ui/pin-pad';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { Transaction } from '@/domain/api/transactions';
import { formatNaira } from '@/domain/money';
import { useAction } from '@/hooks/use-action';
import { api } from '@/lib/api';
import type { ScreenProps } from '../routes';

export function ConfirmScreen({ navigation, route }: ScreenProps<'Confirm'>): ReactNode {
  const { order, review } = route.params.draft;
  const [idempotencyKey] = useState(randomUUID);
  const pay = useAction(async (pin: string) => {
    const { id } = await api.post<Transaction>('/purchases', { ...order, pin }, { idempotencyKey });
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Receipt', params: { id } }] });
  });
  return (
    <Sheet
      title="Confirm purchase"
      onClose={navigation.goBack}
      footer={
        <PinPad prompt="Enter your PIN" onComplete={pay.run} busy={pay.busy} error={pay.error?.message} />
      }
    >
      <Row mark={review.mark} title={review.recipient} subtitle={review.caption} />
      <Banner tone="accent" message={review.notice} />
      <Box>
        <Facts facts={[...review.facts, { label: 'You pay', value: formatNaira(order.amount_kobo) }]} />
      </Box>
    </Sheet>
  );
}
