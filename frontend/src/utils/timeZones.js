import { foldText, hasWords, isTimeZone, searchText, searchWords } from '@twinlatch/rules';
import { rawTimeZones } from '@vvo/tzdb';

// Hermes cannot list time zones, so the list comes from the IANA database, with each zone's country and cities.
const placeOf = (name) => name.split('/').pop().replace(/_/g, ' ');

/** "Oslo, Norway" for Europe/Oslo. */
export function zoneTitle(name) {
  const zone =
    rawTimeZones.find((one) => one.name === name) ?? rawTimeZones.find((one) => one.group.includes(name));
  return [...new Set([placeOf(name), zone?.countryName])].filter(Boolean).join(', ');
}

/** The names of the first zones that match a city, country or zone name, and that this device knows. */
export function findZones(query, most) {
  const words = searchWords(query);
  const startsWithIt = (zone) =>
    [placeOf(zone.name), zone.countryName].some((place) => foldText(place).startsWith(words[0]));
  return rawTimeZones
    .filter((zone) =>
      hasWords(
        searchText(
          zone.name,
          placeOf(zone.name),
          zone.countryName,
          zone.alternativeName,
          ...zone.mainCities,
          ...zone.group,
        ),
        words,
      ),
    )
    .sort((a, b) => startsWithIt(b) - startsWithIt(a))
    .slice(0, most)
    .map((zone) => [zone.name, ...zone.group].find(isTimeZone))
    .filter(Boolean);
}
