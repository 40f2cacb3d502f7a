import { useState, type ReactNode } from 'react';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { MySuggestions } from './my-suggestions';
import { SuggestionForm, type SuggestionDefaults } from './suggestion-form';

export function SuggestionPane({
  defaultValues,
}: {
  defaultValues: SuggestionDefaults;
}): ReactNode {
  // Undefined after a suggestion has been sent, until the member starts another.
  const [formDefaults, setFormDefaults] = useState<SuggestionDefaults | undefined>(defaultValues);
  return (
    <Screen
      title="Suggest a nonprofit"
      subtitle="The advisory team vets it and tells you the result. No one else sees who suggested it."
    >
      {formDefaults ? (
        <SuggestionForm defaultValues={formDefaults} onSuccess={() => setFormDefaults(undefined)} />
      ) : (
        <Notice
          tone="positive"
          message="Thank you. We’ll let you know once it has been vetted."
          action={{ label: 'Suggest another', onPress: () => setFormDefaults({}) }}
        />
      )}
      <MySuggestions />
    </Screen>
  );
}
