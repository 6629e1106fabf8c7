import { loadCityTable } from '../data/cityTable';
import { getLocationLabel, searchCities } from './cities';

const table = loadCityTable();
const getLabels = (query: string) =>
  searchCities(table, query).map(({ name, region }) => `${name}, ${region}`);

describe('searchCities', () => {
  it.each([
    ['sao paulo', 'São Paulo, São Paulo, Brazil'],
    ['ZÜRICH ', 'Zürich, Zurich, Switzerland'],
    ['new york', 'New York City, New York, United States'],
    ['portland, maine', 'Portland, Maine, United States'],
    ['Portland ME', 'Portland, Maine, United States'],
    ['london, uk', 'London, England, United Kingdom'],
    ['london canada', 'London, Ontario, Canada'],
    ['saint louis mo', 'St. Louis, Missouri, United States'],
    ['stoke on trent', 'Stoke-on-Trent, England, United Kingdom'],
  ])('ranks the expected city first for "%s"', (query, expected) => {
    expect(getLabels(query)[0]).toBe(expected);
  });

  it.each([
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
  ])('matches "%s" to letters that have no decomposition', (query, expected) => {
    expect(searchCities(table, query)[0].name).toBe(expected);
  });

  it.each([
    ['cologne', 'Köln'],
    ['geneva', 'Genève'],
  ])('finds a city by its English name "%s"', (query, expected) => {
    expect(searchCities(table, query)[0].name).toBe(expected);
  });

  it('orders cities with the same name by population', () => {
    expect(getLabels('portland').slice(0, 2)).toEqual([
      'Portland, Oregon, United States',
      'Portland, Maine, United States',
    ]);
  });

  it('returns coordinates in degrees', () => {
    expect(searchCities(table, 'sydney')[0]).toMatchObject({ lat: -33.87, lon: 151.21 });
  });

  it.each(['', ' , ', 'zzzzzz', '[.*'])('returns no result for "%s"', (query) => {
    expect(searchCities(table, query)).toEqual([]);
  });
});

describe('getLocationLabel', () => {
  it('returns the nearest city', () => {
    expect(getLocationLabel(table, { lat: 51.51, lon: -0.13 })).toBe('London');
  });

  it('marks a city that is over 30 km away', () => {
    expect(getLocationLabel(table, { lat: -25.34, lon: 131.04 })).toBe('Near Alice Springs');
  });

  it('measures across the antimeridian', () => {
    expect(getLocationLabel(table, { lat: -16.8, lon: -179.97 })).toBe('Near Labasa');
  });
});
