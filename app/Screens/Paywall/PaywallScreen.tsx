import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { ICON_BUTTON_INSET, IconButton } from '@Components/Controls/IconButton';
import { DialThumbnail } from '@Components/Dial/DialThumbnail';
import { ScreenBackground } from '@Components/Layout/ScreenBackground';
import { ScreenBody } from '@Components/Layout/ScreenBody';
import { STORE_OUTCOME_MESSAGES } from '@Constants/Billing';
import { FREE_TASK_LIMIT } from '@Constants/Limits';
import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { usePlannerState } from '@Contexts/StoreProvider';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { selectIsPro } from '@Store/selectors';
import type { PaywallReason, RootScreenProps } from '@Types/Navigation';
import { clampNumber } from '@Utils/numbers';

import { BenefitList } from './Components/BenefitList';
import { PurchaseControls } from './Components/PurchaseControls';

const REASON_TEXTS: Record<PaywallReason, string> = {
  taskLimit: `That would go past your ${FREE_TASK_LIMIT} free tasks.`,
  recurrence: 'Repeating tasks are part of Pro.',
  analytics: 'See exactly where your hours go.',
  themes: 'Custom themes are part of Pro.',
  settings: 'Get everything Dayring can do.',
};

/** The height of everything on the screen except the dial. */
const CONTENT_HEIGHT = 680;

export function PaywallScreen({ route, navigation }: RootScreenProps<'Paywall'>): ReactNode {
  const { reason } = route.params;
  const isPro = usePlannerState(selectIsPro);
  const isAtLimit = usePlannerState((state) => state.tasks.length >= FREE_TASK_LIMIT);
  const dialSize = clampNumber(useSafeAreaFrame().height - CONTENT_HEIGHT, 88, 200);
  const reasonText =
    reason === 'taskLimit' && isAtLimit
      ? `You have used all ${FREE_TASK_LIMIT} free tasks.`
      : REASON_TEXTS[reason];
  useAnnouncement(isPro ? STORE_OUTCOME_MESSAGES.purchased : undefined);

  return (
    <ScreenBackground>
      <View style={styles.container}>
        <IconButton
          icon="close"
          label="Close"
          onPress={() => navigation.goBack()}
          style={styles.closeButton}
        />
        <ScreenBody
          footer={
            isPro ? (
              <Button label="Continue" onPress={() => navigation.goBack()} />
            ) : (
              <PurchaseControls />
            )
          }
        >
          <View style={styles.hero}>
            <DialThumbnail size={dialSize} />
            <AppText role="heading" variant="display" isCentered style={styles.title}>
              {isPro ? 'Pro is yours' : 'Dayring Pro'}
            </AppText>
            <AppText tone="mutedText" isCentered>
              {isPro ? 'Everything is unlocked, for good.' : reasonText}
            </AppText>
            <AppText tone="mutedText" isCentered>
              {isPro ? 'Thank you for supporting Dayring.' : 'Pay once and keep Pro for good.'}
            </AppText>
          </View>
          <BenefitList isUnlocked={isPro} />
        </ScreenBody>
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  closeButton: {
    position: 'absolute',
    top: SPACING.xs,
    right: SCREEN_MARGIN - ICON_BUTTON_INSET,
    zIndex: 1,
  },
  hero: { alignItems: 'center', gap: 2, paddingTop: SPACING.xxl, paddingBottom: SPACING.md },
  title: { marginTop: SPACING.md },
});
