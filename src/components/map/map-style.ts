import type { MapStyleElement } from 'react-native-maps';

import { colors } from '@/ui/tokens';

const HIDDEN = [{ visibility: 'off' }];
const VISIBLE = { visibility: 'on' };

/** Google's base map in navy. Its only labels are towns and stations. */
export const MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
  { elementType: 'labels', stylers: HIDDEN },
  { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
  { featureType: 'landscape.man_made', elementType: 'geometry', stylers: [{ color: '#263247' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#243f44' }] },
  { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: '#38455a' }] },
  { featureType: 'road', elementType: 'geometry.stroke', stylers: HIDDEN },
  { featureType: 'road.highway', elementType: 'geometry.fill', stylers: [{ color: '#4c596b' }] },
  { featureType: 'transit.line', stylers: HIDDEN },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#223171' }] },
  ...['administrative.locality', 'transit.station'].flatMap((featureType) => [
    { featureType, elementType: 'labels.text.fill', stylers: [VISIBLE, { color: '#c9d1df' }] },
    {
      featureType,
      elementType: 'labels.text.stroke',
      stylers: [VISIBLE, { color: colors.mapLand }],
    },
  ]),
];
