import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CopyBox } from '@/components/ui/copy-box';
import { Facts } from '@/components/ui/facts';
import { Card } from '@/components/ui/layout';
import { Loading } from '@/components/ui/states';
import { useLiveHome } from '@/hooks/use-home';
import { copyText } from '@/lib/device/clipboard';
import { sendTestTransfer } from '@/lib/sandbox';
import { useOnboarding } from '@/lib/session/entry';
import { Screen } from '../screen';

export function FundingAccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { funding, test_money } = useLiveHome();
  const { account } = funding;
  const goHome = () => {
    void useOnboarding.save({ showFundingAccount: false });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
  return (
    <Screen
      title="Your funding account"
      footer={<Button kind="outline" title="Continue to Home" onPress={goHome} />}
    >
      {!account && <Loading what="Getting your account number" />}
      {account && (
        <Card>
          <CopyBox
            label="Account number"
            value={account.account_number}
            onCopy={() => copyText('Account number', account.account_number)}
          />
          <Facts
            facts={[
              { label: 'Bank', value: account.bank_name },
              { label: 'Account name', value: account.account_name },
            ]}
          />
        </Card>
      )}
      {account && test_money && (
        <Banner
          icon="flask-outline"
          message="With test money, no bank is needed."
          action={{ title: 'Send a test ₦5,000.00', onPress: () => sendTestTransfer(account.account_number) }}
        />
      )}
    </Screen>
  );
}
