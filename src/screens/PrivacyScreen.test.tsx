import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import openApi from '../../server/openapi.json';
import { PrivacyScreen } from './PrivacyScreen';

const FIELD_DESCRIPTIONS = {
  items: 'Each item',
  id: 'random ID',
  category: 'category',
  type: 'type',
  colors: 'colours',
  warmth: 'warmth',
  formality: 'formality',
  daysSinceLastUse: 'days since',
  favorite: 'favourite',
  weather: 'The weather',
  tempC: 'Temperature',
  feelsLikeC: 'feels-like temperature now',
  minFeelsLikeC: 'at its lowest',
  precipProb: 'chance of rain',
  conditions: 'conditions',
  occasion: 'occasion',
  lockedItemIds: 'items to include',
  excludedItemIdSets: 'outfits to avoid',
  warmthOffset: 'personal fit',
  isOuterwearRequired: 'need outerwear',
};

it('describes every field of a suggestion request', () => {
  const fieldNames = ['SuggestRequest', 'CandidateItem', 'WeatherSummary'].flatMap((schemaName) =>
    Object.keys(openApi.components.schemas[schemaName].properties),
  );
  render(<PrivacyScreen />, { wrapper: NavigationContainer });

  expect(fieldNames.sort()).toEqual(Object.keys(FIELD_DESCRIPTIONS).sort());
  for (const description of Object.values(FIELD_DESCRIPTIONS)) {
    expect(screen.getAllByText(new RegExp(description))).not.toHaveLength(0);
  }
});
