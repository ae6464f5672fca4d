import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { getErrorMessage } from '@/api/errorMessages';
import type { MapContent } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { ButtonPair } from '@/components/ButtonPair';
import type { EmptyStateProps } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { QueryState } from '@/components/QueryView';
import { SkeletonRows } from '@/components/Skeleton';
import { spacing } from '@/design/tokens';
import { hasPlaces } from '../mapLabels';
import { useEmptyAreaPrompt, useOverviewPrompt } from './areaPrompts';

/** An empty state low enough for the collapsed sheet. It scrolls at large text sizes. */
function Prompt({ icon, title, message, action, onZoomOut }: EmptyStateProps & { onZoomOut?: () => void }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'space-around', gap: spacing.xs }}
    >
      <ListRow leading={<IconTile icon={icon} tone="brand" />} title={title} subtitle={message} />
      <ButtonPair
        secondary={onZoomOut && { label: 'Zoom out', isCompact: true, onPress: onZoomOut }}
        primary={action && { ...action, variant: 'soft', isCompact: true }}
      />
    </ScrollView>
  );
}

interface AreaPromptProps {
  contentQuery: QueryState<MapContent>;
  onBrowse: () => void;
  onZoomOut: () => void;
}

/** Takes the carousel's position while there are no busy places to show. */
export function AreaPrompt({ contentQuery, onBrowse, onZoomOut }: AreaPromptProps) {
  const { data: content, error, refetch } = contentQuery;
  const isOnline = useIsOnline();
  const emptyAreaPrompt = useEmptyAreaPrompt();
  const overviewPrompt = useOverviewPrompt();

  if (content?.isBeyondCity) return <Prompt {...overviewPrompt} />;
  if (content && !hasPlaces(content)) return <Prompt {...emptyAreaPrompt} onZoomOut={onZoomOut} />;
  if (content) {
    return (
      <Prompt
        icon="flag"
        title="Get things started"
        message="People find you through your plans."
        action={{ label: 'Browse places', onPress: onBrowse }}
        onZoomOut={onZoomOut}
      />
    );
  }
  if (!isOnline) {
    return <Prompt icon="cloud-offline" title="You're offline" message="Places will load when you're back online." />;
  }
  if (error) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Prompt icon="alert-circle" title="That didn't load" message={getErrorMessage(error)} action={action} />;
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <SkeletonRows count={2} />
    </View>
  );
}
