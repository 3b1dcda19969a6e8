import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { listFocusSuggestions } from '../../prayer/focus';
import type { SavedWalk } from '../../types/walk';
import { normalizeForSearch } from '../../utils/text';
import { BottomSheet } from '../common/BottomSheet';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { IconButton } from '../common/IconButton';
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
  const [showsSuggestions, setShowsSuggestions] = useState(false);
  const isLargeText = useIsLargeText();
  const hasShortPlaceholder = useIsNarrowScreen() && !isLargeText;

  function selectFocus(focus: string): void {
    field.onChange(focus);
    setShowsSuggestions(false);
  }

  return (
    <>
      <FocusField
        isLabelHidden
        control={control}
        name="focus"
        icon={undefined}
        placeholder={t(
          hasShortPlaceholder
            ? 'walk.focus.placeholder'
            : 'walk.focus.optionalPlaceholder',
        )}
        trailing={
          <IconButton
            icon="lightbulb-outline"
            color="primary"
            accessibilityLabel={t('walk.focus.suggestions')}
            onPress={() => setShowsSuggestions(true)}
          />
        }
      />
      {showsSuggestions && (
        <BottomSheet
          title={t('walk.focus.suggestions')}
          onClose={() => setShowsSuggestions(false)}
        >
          <ChipGroup label={t('walk.focus.suggestions')}>
            {listFocusSuggestions(walks).map(suggestion => {
              const isSelected =
                normalizeForSearch(suggestion) ===
                normalizeForSearch(field.value);
              return (
                <Chip
                  key={suggestion}
                  label={suggestion}
                  isSelected={isSelected}
                  onPress={() => selectFocus(isSelected ? '' : suggestion)}
                />
              );
            })}
          </ChipGroup>
        </BottomSheet>
      )}
    </>
  );
}
