import { roundToNearestMinutes } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeOfDay } from '@/lib/paris-time';
import { getServerNow } from '@/stores/server-clock-store';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { Dialog } from '@/ui/dialog';
import { playSelectionHaptic } from '@/ui/haptics';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { JourneyTime } from './journey-search';
import { useJourneyStrings } from './journeys.i18n';
import { countDaysBetween, getClockMinutes, getNoonAfter, setClockMinutes } from './paris-clock';
import { useJourneyLabels } from './use-journey-labels';

const MINUTE_STEP = 10;
const DAY_OFFSETS = Array.from({ length: 7 }, (_, index) => index);
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from(
  { length: minutesInHour / MINUTE_STEP },
  (_, index) => index * MINUTE_STEP,
);
const MODES: JourneyTime['mode'][] = ['departAt', 'arriveBy'];

interface NumberGridProps {
  label: string;
  unit: string;
  values: number[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

function NumberGrid({
  label,
  unit,
  values,
  selectedValue,
  onSelect,
}: NumberGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <View style={styles.grid}>
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={`${value} ${unit}`}
            aria-checked={value === selectedValue}
            onPress={() => {
              playSelectionHaptic();
              onSelect(value);
            }}
            style={[styles.cell, value === selectedValue && styles.selectedCell]}
          >
            <Text
              variant="headline"
              color={value === selectedValue ? 'textOnLight' : 'text'}
              isTabular
            >
              {String(value).padStart(2, '0')}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface TimeDialogProps {
  time: JourneyTime | null;
  onSubmit: (time: JourneyTime | null) => void;
  onClose: () => void;
}

/** Picks a day and a time in Europe/Paris, whatever the time zone of the device. */
export function TimeDialog({ time, onSubmit, onClose }: TimeDialogProps): ReactElement {
  const t = useJourneyStrings();
  const { formatRelativeDay } = useJourneyLabels();
  const [now] = useState(getServerNow);
  const [mode, setMode] = useState(time?.mode ?? 'departAt');
  const [instant, setInstant] = useState(() =>
    roundToNearestMinutes(time?.instant ?? now, { nearestTo: MINUTE_STEP, roundingMethod: 'ceil' }),
  );
  const clockMin = getClockMinutes(instant);
  const hour = Math.floor(clockMin / minutesInHour);
  const minute = clockMin % minutesInHour;
  const selectedDayOffset = countDaysBetween(now, instant);

  function selectDay(dayOffset: number): void {
    setInstant(setClockMinutes(getNoonAfter(instant, dayOffset - selectedDayOffset), clockMin));
  }

  return (
    <Dialog isVisible label={t('time.title')} placement="bottom" onClose={onClose}>
      <SegmentedControl
        label={t('time.title')}
        options={MODES.map((value) => ({ value, label: t(`time.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <View role="radiogroup" aria-label={t('time.day')}>
        <ChipRow gutter={0}>
          {DAY_OFFSETS.map((dayOffset) => (
            <Chip
              key={dayOffset}
              role="radio"
              label={formatRelativeDay(getNoonAfter(now, dayOffset), now)}
              isSelected={dayOffset === selectedDayOffset}
              onPress={() => selectDay(dayOffset)}
            />
          ))}
        </ChipRow>
      </View>
      <NumberGrid
        label={t('time.hour')}
        unit="h"
        values={HOURS}
        selectedValue={hour}
        onSelect={(value) => setInstant(setClockMinutes(instant, value * minutesInHour + minute))}
      />
      <NumberGrid
        label={t('time.minute')}
        unit="min"
        values={MINUTES}
        selectedValue={minute}
        onSelect={(value) => setInstant(setClockMinutes(instant, hour * minutesInHour + value))}
      />
      <View style={styles.actions}>
        <Button
          label={`${t(`time.${mode}`)} ${formatTimeOfDay(instant)}`}
          onPress={() => onSubmit({ mode, instant: instant.toISOString() })}
        />
        <Button variant="ghost" label={t('time.now')} onPress={() => onSubmit(null)} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  cell: {
    width: '16.6%',
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  selectedCell: { backgroundColor: colors.text },
  actions: { gap: spacing.xs },
});
