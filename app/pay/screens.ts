import type { OrderDraft } from '@/lib/orders/draft';
import { AS_SHEET, type ScreenGroup } from '../routes';
import { ConfirmScreen } from './confirm';
import { ReceiptScreen } from './receipt';

declare module '../routes' {
  interface Routes {
    Confirm: { draft: OrderDraft };
    Receipt: { id: string };
  }
}

export const payScreens: ScreenGroup = {
  Confirm: { component: ConfirmScreen, options: AS_SHEET },
  Receipt: { component: ReceiptScreen },
};
