import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../common/BottomSheet';
import { IconButton } from '../common/IconButton';
import { LinkRow } from '../common/LinkRow';
import { RowList } from '../common/RowList';

/** Offers the two ways to add a walk that Turas did not record. */
export function AddWalkButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(name: 'AddWalk' | 'ImportWalks'): void {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton
        icon="plus"
        accessibilityLabel={t('history.addMenu.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('history.addMenu.title')}
          onClose={() => setIsOpen(false)}
        >
          <RowList>
            <LinkRow
              icon="calendar-plus"
              title={t('history.add.title')}
              subtitle={t('history.addMenu.addHint')}
              onPress={() => openScreen('AddWalk')}
            />
            <LinkRow
              icon="file-import-outline"
              title={t('history.import.title')}
              subtitle={t('history.addMenu.importHint')}
              onPress={() => openScreen('ImportWalks')}
            />
          </RowList>
        </BottomSheet>
      )}
    </>
  );
}
