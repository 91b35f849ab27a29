import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listRideLegs } from '@/api/journeys';
import type { Journey } from '@/api/journeys';
import { ImageMarker, MARKER_Z_INDEXES } from '@/components/map/image-marker';
import { MapCanvas } from '@/components/map/map-canvas';
import { toLatLng } from '@/components/map/viewport';
import { useServices } from '@/services/services-context';
import { getVisibleColor } from '@/ui/color';
import { IconButton } from '@/ui/icon-button';
import { MARKER_IMAGES } from '@/ui/marker-images';
import { colors, spacing } from '@/ui/tokens';

import { useJourneyStrings } from './journeys.i18n';

const HEIGHT_RATIOS = { reduced: 0.28, enlarged: 0.62 };
const RIDE_WIDTH = 6;
const WALK_WIDTH = 3;
const WALK_DASH_PATTERN = [2, 7];

function JourneyLayer({ journey }: { journey: Journey }): ReactElement {
  const t = useJourneyStrings();
  const { Polyline } = useServices().map;
  const origin = journey.legs.at(0)?.from;
  const destination = journey.legs.at(-1)?.to;
  const stops = listRideLegs(journey).flatMap((leg) => [leg.from, leg.to]);
  return (
    <>
      {journey.legs.map((leg, index) => (
        <Polyline
          key={index}
          coordinates={leg.path.map(toLatLng)}
          strokeColor={leg.kind === 'ride' ? getVisibleColor(leg.line.color) : colors.text}
          strokeWidth={leg.kind === 'ride' ? RIDE_WIDTH : WALK_WIDTH}
          lineDashPattern={leg.kind === 'ride' ? undefined : WALK_DASH_PATTERN}
          lineCap="round"
          lineJoin="round"
        />
      ))}
      {stops.map(({ lat, lng, name }, index) => (
        <ImageMarker
          key={index}
          lat={lat}
          lng={lng}
          image={MARKER_IMAGES.station}
          label={name ?? ''}
          zIndex={MARKER_Z_INDEXES.station}
        />
      ))}
      {origin && (
        <ImageMarker
          lat={origin.lat}
          lng={origin.lng}
          image={MARKER_IMAGES.origin}
          label={t('origin')}
          zIndex={MARKER_Z_INDEXES.rider}
        />
      )}
      {destination && (
        <ImageMarker
          lat={destination.lat}
          lng={destination.lng}
          image={MARKER_IMAGES.destination}
          label={t('destination')}
          zIndex={MARKER_Z_INDEXES.rider}
        />
      )}
    </>
  );
}

export function JourneyMap({ journey }: { journey: Journey }): ReactElement {
  const t = useJourneyStrings();
  const { height: windowHeight } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  // The camera moves for each new target, so a refresh of the times must not create one.
  const [target] = useState(() => ({ points: journey.legs.flatMap((leg) => leg.path) }));
  const height = Math.round(windowHeight * HEIGHT_RATIOS[isEnlarged ? 'enlarged' : 'reduced']);
  return (
    <View role="group" aria-label={t('map')} style={{ height }}>
      {/* A new canvas fits the journey to its new size. */}
      <MapCanvas key={height} target={target}>
        <JourneyLayer journey={journey} />
      </MapCanvas>
      <View style={styles.button}>
        <IconButton
          variant="floating"
          icon={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
          label={t(isEnlarged ? 'reduceMap' : 'enlargeMap')}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
