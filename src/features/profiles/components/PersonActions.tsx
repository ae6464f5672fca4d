import { useNavigation } from '@react-navigation/native';
import type { ProfileCard } from '@/api/generated';
import { ActionBar } from '@/components/ActionBar';
import { Button, type ButtonProps } from '@/components/Button';
import { ButtonPair } from '@/components/ButtonPair';
import { LikeIntentSheet } from '@/features/likes/LikeIntentSheet';
import { describeRelation, getLikeButtonStyle } from '@/features/likes/likeLabels';
import { useLikeActions } from '@/features/likes/useLikeActions';

export function PersonActions({ card, placeId }: { card: ProfileCard; placeId?: string }) {
  const navigation = useNavigation();
  const { allowedActions, allowedLikeIntents, receivedLikeIntent, match } = card;
  const leaveScreen = () => navigation.goBack();
  const { likeMember, passMember, pendingKind, sheetProps } = useLikeActions({
    profile: card,
    allowedLikeIntents,
    receivedLikeIntent,
    placeId,
    onPassed: leaveScreen,
  });

  const passButton: ButtonProps = {
    label: 'Pass',
    icon: 'close',
    isLoading: pendingKind === 'pass',
    onPress: passMember,
  };
  const likeButton: ButtonProps = {
    ...getLikeButtonStyle(allowedLikeIntents),
    isLoading: pendingKind === 'like',
    onPress: likeMember,
  };
  const leaveButton: ButtonProps = { label: 'Keep exploring', variant: 'soft', onPress: leaveScreen };

  return (
    <ActionBar note={describeRelation(card)}>
      {match ? (
        <Button
          label="Open chat"
          icon="chatbubble-ellipses"
          onPress={() => navigation.navigate('Chat', { threadId: match.id }, { pop: true })}
        />
      ) : (
        <ButtonPair
          secondary={allowedActions.includes('pass') ? passButton : undefined}
          primary={allowedActions.includes('like') ? likeButton : leaveButton}
        />
      )}
      <LikeIntentSheet {...sheetProps} />
    </ActionBar>
  );
}
