import { useState } from 'react';
import { View } from 'react-native';
import { useRules } from '@/api/rulesQuery';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column, Row } from '@/components/layout';
import { MapIllustration } from '@/components/MapIllustration';
import { useAnnouncement } from '@/components/useAnnouncement';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { INTRODUCTION_PAGES } from './introductionPages';
import { useIntroductionStore } from './onboardingStores';

function closeIntroduction(): void {
  useIntroductionStore.setState({ isPending: false });
}

function IntroductionDialog() {
  const styles = useStyles();
  const rules = useRules();
  const [pageIndex, setPageIndex] = useState(0);
  const { title, getMessage, Illustration } = INTRODUCTION_PAGES[pageIndex] ?? INTRODUCTION_PAGES[0];
  useAnnouncement(title);

  const hero = (
    <Column aria-hidden align="center" justify="center" style={styles.hero}>
      <MapIllustration />
      <Illustration />
    </Column>
  );

  return (
    <Dialog title={title} message={getMessage(rules)} hero={hero} onClose={closeIntroduction}>
      <Row aria-hidden gap="xxs" justify="center" style={styles.dots}>
        {INTRODUCTION_PAGES.map((page, index) => (
          <View key={page.title} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </Row>
      <Row gap="xs" style={styles.buttons}>
        {pageIndex < INTRODUCTION_PAGES.length - 1 ? (
          <>
            <Button label="Skip" variant="secondary" onPress={closeIntroduction} style={styles.button} />
            <Button label="Next" onPress={() => setPageIndex(pageIndex + 1)} style={styles.button} />
          </>
        ) : (
          <Button label="Let's go" onPress={closeIntroduction} style={styles.button} />
        )}
      </Row>
    </Dialog>
  );
}

/** Introduces plans, matches and coins once, after onboarding. */
export function IntroductionHost() {
  return useIntroductionStore().isPending && <IntroductionDialog />;
}

const useStyles = createThemedStyles((colors) => ({
  hero: { height: 190, overflow: 'hidden' },
  dots: { marginBottom: spacing.sm },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  currentDot: { width: 22, backgroundColor: colors.brand },
  buttons: { marginBottom: spacing.sm },
  button: { flex: 1 },
}));
