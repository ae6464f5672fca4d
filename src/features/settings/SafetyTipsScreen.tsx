import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { SAFETY_TIP_GROUPS } from './safetyTips';
import { useContactSupport } from './useContactSupport';

export function SafetyTipsScreen() {
  const { contactSupport } = useContactSupport();
  return (
    <Screen>
      <ScreenHeader title="Safety tips" />
      <ScrollBody>
        <Notice
          icon="call"
          tone="danger"
          title="In danger right now?"
          subtitle="Call your local emergency number: 112 in Europe, 911 in the US and Canada."
        />
        {SAFETY_TIP_GROUPS.map(({ title, tone, tips }) => (
          <Column key={title} gap="sm">
            <SectionHeader title={title} />
            <Card>
              {tips.map((tip) => (
                <ListRow
                  key={tip.title}
                  leading={<IconTile icon={tip.icon} tone={tone} />}
                  title={tip.title}
                  subtitle={tip.text}
                />
              ))}
            </Card>
          </Column>
        ))}
        <Button label="Contact us" icon="mail-outline" variant="secondary" onPress={contactSupport} />
      </ScrollBody>
    </Screen>
  );
}
