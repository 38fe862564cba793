import type { NewBeneficiary } from '@/domain/api/beneficiaries';
import { api } from './api';
import { queryClient } from './queries';

export async function saveBeneficiary(beneficiary: NewBeneficiary): Promise<void> {
  await api.post('/beneficiaries', beneficiary);
  await queryClient.invalidateQueries({ queryKey: ['beneficiaries'] });
}
