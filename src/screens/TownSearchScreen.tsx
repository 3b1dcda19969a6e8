import type { ReactElement } from 'react';
import { TownSearch } from '../components/community/TownSearch';
import type { TabStackScreenProps } from '../navigation/types';

export function TownSearchScreen({
  navigation,
}: TabStackScreenProps<'TownSearch'>): ReactElement {
  return (
    <TownSearch
      onTownPress={town => navigation.navigate('Town', { town })}
      onClose={navigation.goBack}
    />
  );
}
