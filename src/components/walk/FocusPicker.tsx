import { useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listFocusSuggestions } from '../../prayer/focus';
import { spacing } from '../../styles/theme';
import type { SavedWalk } from '../../types/walk';
import { normalizeForSearch } from '../../utils/text';
import { Chip } from '../common/Chip';
import { FocusField } from './FocusField';

interface FocusPickerProps {
  control: Control<{ focus: string }>;
  walks: readonly SavedWalk[];
}

export function FocusPicker({
  control,
  walks,
}: FocusPickerProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'focus' });
  const suggestions = useMemo(() => listFocusSuggestions(walks), [walks]);

  return (
    <View style={styles.picker}>
      <FocusField control={control} name="focus" isOptional />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('walk.focus.suggestions')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {suggestions.map(suggestion => {
          const isSelected =
            normalizeForSearch(suggestion) === normalizeForSearch(field.value);
          return (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? '' : suggestion)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.md },
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
