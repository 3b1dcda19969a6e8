import type { MapStyleElement } from 'react-native-maps';
import type { Colors } from '../../styles/theme';

const HIDDEN = [{ visibility: 'off' }];

/** A muted map with street and place names, and without businesses, countries or borders. */
export function buildGoogleMapStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
    { featureType: 'administrative.country', stylers: HIDDEN },
    { featureType: 'administrative.province', stylers: HIDDEN },
    { featureType: 'poi.business', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: colors.mapPark }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: colors.mapRoad }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: colors.mapWater }],
    },
  ];
}
