import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRules } from '@/api/rulesQuery';
import { EmptyState } from '@/components/EmptyState';
import { SubmitBar } from '@/components/form/SubmitBar';
import { TextField } from '@/components/form/TextField';
import { Hint } from '@/components/Hint';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { CategoryField, PositionField } from './suggestion/SuggestionFields';
import { useSuggestionForm } from './suggestion/useSuggestionForm';

function SuggestionReceipt({ name }: { name: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-circle"
      title="Thanks for the tip"
      message={`We'll check that ${name} is a public place. Once it's approved, everyone can find it on the map.`}
      action={{ label: 'Done', onPress: () => navigation.goBack() }}
    />
  );
}

export function SuggestPlaceScreen({ route }: StaticScreenProps<{ name?: string } | undefined>) {
  const { control, submitForm, isSubmitting, suggestion } = useSuggestionForm(route.params?.name);
  const { placeNameMaxLength } = useRules().limits;

  return (
    <Screen>
      <ScreenHeader title="Suggest a place" backIcon="close" />
      {suggestion ? (
        <ScrollBody>
          <SuggestionReceipt name={suggestion.name} />
        </ScrollBody>
      ) : (
        <>
          <ScrollBody>
            <TextField
              control={control}
              name="name"
              label="Name"
              placeholder="What do people call it?"
              autoCapitalize="words"
              characterLimit={placeNameMaxLength}
            />
            {/* Above a required field, so that a small phone cannot send the default position unseen. */}
            <PositionField control={control} />
            <CategoryField control={control} />
            <Hint icon="shield-checkmark-outline" text="Public places only. We check each one before it appears." />
          </ScrollBody>
          <SubmitBar label="Send suggestion" isSubmitting={isSubmitting} onSubmit={() => void submitForm()} />
        </>
      )}
    </Screen>
  );
}
