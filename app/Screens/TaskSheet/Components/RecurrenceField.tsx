import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@Components/Controls/ListRow';
import { Icon } from '@Components/Icon';
import { InlineMessage } from '@Components/InlineMessage';
import { ProBadge } from '@Components/ProBadge';
import { SPACING } from '@Constants/Tokens';
import { usePlannerState, useViewState } from '@Contexts/StoreProvider';
import { formatRecurrence } from '@Domain/Recurrence/formatRecurrence';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import { selectIsPro } from '@Store/selectors';

import type { FieldProps } from '../Hooks/useTaskForm';
import { RecurrenceOptions } from './RecurrenceOptions';

export function RecurrenceField(fieldProps: FieldProps): ReactNode {
  const navigation = useRootNavigation();
  const isPro = usePlannerState(selectIsPro);
  const firstWeekday = useViewState((state) => state.firstWeekday);
  const [isExpanded, setIsExpanded] = useState(false);
  const { draft, errors } = fieldProps;

  function handlePress(): void {
    // Without Pro the options stay hidden, and are already open on return from a purchase.
    setIsExpanded(!isExpanded || !isPro);
    if (!isPro) navigation.navigate('Paywall', { reason: 'recurrence' });
  }

  return (
    <>
      <ListRow
        label="Repeat"
        aria-expanded={isExpanded && isPro}
        leading={<Icon name="repeat" tone="accentText" />}
        badge={!isPro && <ProBadge />}
        value={draft.recurrence ? formatRecurrence(draft.recurrence, firstWeekday) : 'None'}
        onPress={handlePress}
      />
      {isExpanded && isPro && <RecurrenceOptions {...fieldProps} />}
      {errors.recurrence !== undefined && (
        <View style={styles.error}>
          <InlineMessage kind="error" message={errors.recurrence} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
