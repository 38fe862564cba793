import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { WhenLoaded } from '@/components/ui/states';
import type { Plan } from '@/domain/api/plans';
import { formatNaira } from '@/domain/money';
import { guessNetwork } from '@/domain/phone';
import { useHome } from '@/hooks/use-home';
import { api } from '@/lib/api';
import { dataDraft } from '@/lib/orders/data-draft';
import type { ScreenProps } from '../routes';
import { Screen } from '../screen';

export function DataScreen({ navigation }: ScreenProps<'Data'>): ReactNode {
  const { phone } = useHome().profile;
  const params = { service: 'data', network: guessNetwork(phone) };
  const plans = useQuery({
    queryKey: ['plans', params],
    queryFn: () => api.get<Plan[]>('/plans', { params }),
  });
  return (
    <Screen title="Buy data">
      <WhenLoaded query={plans}>
        {(list) =>
          list.map((plan) => (
            <Row
              key={plan.code}
              title={plan.name}
              value={formatNaira(plan.price_kobo)}
              selected={false}
              onPress={() => navigation.navigate('Confirm', { draft: dataDraft(plan, { phone }) })}
            />
          ))
        }
      </WhenLoaded>
    </Screen>
  );
}
