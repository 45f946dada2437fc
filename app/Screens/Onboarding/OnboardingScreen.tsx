import { type ReactNode, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@Components/Controls/Button';
import { TextButton } from '@Components/Controls/TextButton';
import { PreviewDial } from '@Components/Dial/PreviewDial';
import { ScreenBackground } from '@Components/Layout/ScreenBackground';
import { ScreenFooter } from '@Components/Layout/ScreenFooter';
import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { useResultHandler } from '@Hooks/useResultHandler';
import { updateSettings } from '@Store/Actions/settingsActions';

import { DragTutorial } from './Components/DragTutorial';
import { ImportIllustration } from './Components/ImportIllustration';
import { type OnboardingContent, OnboardingPage } from './Components/OnboardingPage';
import { PageDot } from './Components/PageDot';

const PAGES: readonly OnboardingContent[] = [
  {
    title: 'Your whole day\nin one look',
    message: 'Every task is a slice of the dial, so you see what is next and where you are free.',
    Illustration: PreviewDial,
  },
  {
    title: 'Hold a task,\nthen drag it',
    message:
      'Try it above: press Gym until it lifts, and slide it round. Drag a handle to resize it.',
    Illustration: DragTutorial,
  },
  {
    title: 'Your calendar,\nkept private',
    message:
      'Import events in one tap and see where your hours go. No account, and your plans stay on this phone.',
    Illustration: ImportIllustration,
  },
];

export function OnboardingScreen(): ReactNode {
  const store = usePlannerStore();
  const handleResult = useResultHandler();
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const scrollPosition = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  function completeOnboarding(): void {
    handleResult(updateSettings(store, { onboardingCompleted: true }));
  }

  function showNextPage(): void {
    pager.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const position = nativeEvent.contentOffset.x / width;
    scrollPosition.set(position);
    setPageIndex(Math.round(position));
  }

  return (
    <ScreenBackground>
      <TextButton
        label="Skip"
        tone="mutedText"
        onPress={completeOnboarding}
        style={styles.skipButton}
      />
      <ScrollView
        ref={pager}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {PAGES.map((page, index) => (
          <OnboardingPage key={page.title} {...page} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`}
        style={styles.indicator}
      >
        {PAGES.map((page, index) => (
          <PageDot key={page.title} pageIndex={index} scrollPosition={scrollPosition} />
        ))}
      </View>
      <ScreenFooter>
        <Button
          label={isLastPage ? 'Start planning' : 'Next'}
          onPress={isLastPage ? completeOnboarding : showNextPage}
        />
      </ScreenFooter>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', marginRight: SCREEN_MARGIN },
  indicator: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
  },
});
