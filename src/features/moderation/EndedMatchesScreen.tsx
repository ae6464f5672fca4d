import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { EndedMatch } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CategoryTile, IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { sizes } from '@/design/tokens';
import { joinDetails } from '@/lib/text';
import { BlockDialog } from './BlockDialog';
import { CardListSkeleton } from './CardListSkeleton';
import { formatPastDate } from './formatPastDate';
import { ListHint } from './ListHint';
import { useEndedMatches, type BlockTarget } from './moderationQueries';

function EndedMatchCard({ match, onBlock }: { match: EndedMatch; onBlock: (target: BlockTarget) => void }) {
  const navigation = useNavigation();
  const { place, createdAt, endedAt, isBlocked } = match;
  const blockLabel = isBlocked ? 'Blocked' : 'Block';
  const target = { targetType: 'match', targetId: match.id } as const;
  const title = place ? `Match at ${place.name}` : 'Past match';
  return (
    <Card>
      <ListRow
        leading={place ? <CategoryTile category={place.category} /> : <IconTile icon="people" tone="muted" />}
        title={title}
        subtitle={joinDetails(formatPastDate(createdAt), `ended ${formatPastDate(endedAt)}`)}
      />
      <Row gap="xs">
        <Button
          isCompact
          variant="secondary"
          icon="flag-outline"
          label="Report"
          accessibilityLabel={`Report ${title}`}
          onPress={() => navigation.navigate('Report', { ...target, isBlocked })}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          icon="ban-outline"
          label={blockLabel}
          accessibilityLabel={`${blockLabel} ${title}`}
          isDisabled={isBlocked}
          onPress={() => onBlock(target)}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

export function EndedMatchesScreen() {
  const navigation = useNavigation();
  const matches = useEndedMatches();
  const [blockTarget, setBlockTarget] = useState<BlockTarget>();
  const hint = 'Names and photos are hidden once a match ends, but you can still report or block the person.';
  const openChats = () => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true });
  return (
    <Screen>
      <ScreenHeader title="Ended matches" />
      <PagedList
        query={matches}
        keyExtractor={({ id }) => id}
        renderItem={(match) => <EndedMatchCard match={match} onBlock={setBlockTarget} />}
        header={matches.data?.length ? <ListHint icon="eye-off-outline" text={hint} /> : undefined}
        skeleton={
          <CardListSkeleton>
            <Skeleton height={sizes.touchTarget} />
          </CardListSkeleton>
        }
        emptyState={
          <EmptyState
            icon="people"
            title="No ended matches"
            message="If a match ends, you can still report or block that person from here."
            action={{ label: 'Go to your chats', variant: 'soft', onPress: openChats }}
          />
        }
      />
      {blockTarget && <BlockDialog target={blockTarget} onClose={() => setBlockTarget(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
