import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { InlineMessage } from '@Components/InlineMessage';
import { STORE_OUTCOME_MESSAGES } from '@Constants/Billing';
import { SPACING } from '@Constants/Tokens';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { usePurchase } from '@Hooks/usePurchase';
import type { StoreOutcome } from '@Types/Billing';

import { useProductPrice } from '../Hooks/useProductPrice';

export function PurchaseControls(): ReactNode {
  const { price, reloadPrice } = useProductPrice();
  const [callOutcome, setCallOutcome] = useState<StoreOutcome>();
  const { pendingCall, startCall } = usePurchase(setCallOutcome);
  const priceOutcome = price.status === 'unavailable' ? price.status : undefined;
  const outcome = pendingCall ? undefined : (callOutcome ?? priceOutcome);
  const message = outcome && STORE_OUTCOME_MESSAGES[outcome];
  // `InlineMessage` announces errors itself.
  useAnnouncement(outcome === 'unavailable' ? undefined : message);

  function retryPrice(): void {
    setCallOutcome(undefined);
    reloadPrice();
  }

  return (
    <>
      <View style={styles.status}>
        {message ? (
          <InlineMessage kind={outcome === 'unavailable' ? 'error' : 'info'} message={message} />
        ) : (
          <AppText variant="caption" tone="mutedText" isCentered>
            One payment. No subscription.
          </AppText>
        )}
      </View>
      {price.status === 'loading' && <Button label="Loading price" isBusy />}
      {price.status === 'unavailable' && <Button label="Try again" onPress={retryPrice} />}
      {price.status === 'ready' && (
        <Button
          label={`Buy for ${price.localizedPrice}`}
          isBusy={pendingCall === 'buy'}
          disabled={pendingCall === 'restore'}
          onPress={() => startCall('buy')}
        />
      )}
      <Button
        variant="text"
        label="Restore"
        isBusy={pendingCall === 'restore'}
        disabled={pendingCall === 'buy'}
        onPress={() => startCall('restore')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', paddingBottom: SPACING.xs },
});
