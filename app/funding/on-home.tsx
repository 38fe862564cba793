import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useHome } from '@/hooks/use-home';
import { copyText } from '@/lib/device/clipboard';

/** The way to pay in, on Home's wallet card. */
export function PayInLine(): ReactNode {
  const { account } = useHome().funding;
  return (
    account && (
      <Inline spread>
        <Text variant="smallStrong">
          {account.account_number} · {account.bank_name}
        </Text>
        <Button
          kind="link"
          icon="copy-outline"
          title="Copy"
          onPress={() => copyText('Account number', account.account_number)}
        />
      </Inline>
    )
  );
}

export function FundingNotices(): ReactNode {
  return null;
}
