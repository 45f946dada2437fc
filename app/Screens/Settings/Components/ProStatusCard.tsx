import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { LIGHT_CONTENT_COLOR, PRO_GRADIENT } from '@Constants/Colors';
import { FREE_TASK_LIMIT } from '@Constants/Limits';
import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePlannerState } from '@Contexts/StoreProvider';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import { selectIsPro } from '@Store/selectors';
import { applyOpacity } from '@Utils/colors';

export function ProStatusCard(): ReactNode {
  const navigation = useRootNavigation();
  const isPro = usePlannerState(selectIsPro);
  const usedCount = usePlannerState((state) => Math.min(state.tasks.length, FREE_TASK_LIMIT));

  const card = (
    <LinearGradient
      colors={PRO_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Icon name="sparkles" size={26} color={LIGHT_CONTENT_COLOR} />
      <View style={styles.text}>
        <AppText variant="heading" color={LIGHT_CONTENT_COLOR}>
          {isPro ? 'You have Dayring Pro' : 'Get Dayring Pro'}
        </AppText>
        <AppText variant="caption" color={LIGHT_CONTENT_COLOR}>
          {isPro
            ? 'Unlocked for good. Thank you!'
            : `${usedCount} of ${FREE_TASK_LIMIT} free tasks used`}
        </AppText>
        {!isPro && (
          <View style={styles.meter}>
            <View
              style={[styles.meterFill, { width: `${(100 * usedCount) / FREE_TASK_LIMIT}%` }]}
            />
          </View>
        )}
      </View>
      <Icon
        name={isPro ? 'checkmark-circle' : 'chevron-forward'}
        size={isPro ? 26 : 20}
        color={LIGHT_CONTENT_COLOR}
      />
    </LinearGradient>
  );

  if (isPro) return <View accessible>{card}</View>;
  return (
    <Touchable onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  meter: {
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(LIGHT_CONTENT_COLOR, 0.3),
  },
  meterFill: { height: 5, borderRadius: RADIUS.pill, backgroundColor: LIGHT_CONTENT_COLOR },
});
