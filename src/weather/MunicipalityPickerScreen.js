import { useState } from 'react';
import { useCatalog } from '../content/useContent.js';
import { EmptyState } from '../shared/components/EmptyState.js';
import { RowGroup } from '../shared/components/RowGroup.js';
import { Screen } from '../shared/components/Screen.js';
import { BackHeader } from '../shared/components/ScreenHeader.js';
import { TextField } from '../shared/components/TextField.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { useServices } from '../shared/runtime/useRuntime.js';
import { useSetting } from '../shared/settings/useSetting.js';
import { Attribution } from './components/Attribution.js';
import { MunicipalityRow } from './components/MunicipalityRow.js';
import { NearestMunicipalityRow } from './components/NearestMunicipalityRow.js';
import { useForecasts } from './hooks/useForecasts.js';
import { searchMunicipalities } from './utils/municipalities.js';

/** Opens from Weather with `{ selectedId }`, and returns there with the choice. */
export function MunicipalityPickerScreen({ navigation, route }) {
  const { t } = useTranslation('weather');
  const { haptics } = useServices();
  const { municipalities } = useCatalog();
  const { getForecast } = useForecasts();
  const [, saveLastMunicipalityId] = useSetting('lastMunicipalityId');
  const [searchText, setSearchText] = useState('');
  const matches = searchMunicipalities(municipalities, searchText);

  function handleSelect(municipalityId) {
    haptics.playSelection();
    saveLastMunicipalityId(municipalityId);
    navigation.popTo('Weather', { municipalityId });
  }

  return (
    <Screen
      header={<BackHeader title={t('picker.title')} />}
      scrollProps={{ keyboardDismissMode: 'on-drag' }}
    >
      <TextField
        label={t('picker.search')}
        placeholder={t('picker.searchExample')}
        value={searchText}
        onChangeText={setSearchText}
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        maxLength={40}
      />
      {searchText === '' && (
        <NearestMunicipalityRow municipalities={municipalities} onSelect={handleSelect} />
      )}
      {matches.length > 0 ? (
        <RowGroup role="radiogroup" aria-label={t('picker.title')}>
          {matches.map((municipality) => (
            <MunicipalityRow
              key={municipality.id}
              municipality={municipality}
              today={getForecast(municipality.id)?.days[0]}
              isSelected={municipality.id === route.params.selectedId}
              onPress={() => handleSelect(municipality.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="search"
          title={t('picker.noMatch.title')}
          message={t('picker.noMatch.message')}
          action={{ label: t('picker.noMatch.showAll'), onPress: () => setSearchText('') }}
        />
      )}
      {matches.some(({ id }) => getForecast(id)) && <Attribution />}
    </Screen>
  );
}
