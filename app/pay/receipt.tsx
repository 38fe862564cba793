import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Outcome, WhenLoaded } from '@/components/ui/states';
import { STATUSES, statusLabel } from '@/constants/services';
import type { Transaction } from '@/domain/api/transactions';
import { orderOutcome } from '@/domain/transactions';
import { api } from '@/lib/api';
import type { ScreenProps } from '../routes';
import { Screen } from '../screen';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactNode {
  const { id } = route.params;
  const receipt = useQuery({
    queryKey: ['receipt', id],
    queryFn: () => api.get<Transaction>(`/transactions/${id}`),
  });
  return (
    <Screen footer={<Button title="Done" onPress={navigation.goBack} />}>
      <WhenLoaded query={receipt}>
        {(transaction) => (
          <Outcome
            {...STATUSES[transaction.status]}
            title={statusLabel(transaction)}
            message={orderOutcome(transaction)}
          />
        )}
      </WhenLoaded>
    </Screen>
  );
}
