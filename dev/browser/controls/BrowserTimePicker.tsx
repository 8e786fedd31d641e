import '@veduta/dev/browser/controls/controls.css';

import {type KeyboardEvent, type MouseEvent, type ReactElement, type UIEvent, useCallback, useLayoutEffect, useRef} from 'react';

import {Box, Row} from '@veduta/app/components/core';
import type {TimePickerProps} from '@veduta/app/components/platform/PhoneTimePicker';
import {FONT_FAMILIES, useTheme} from '@veduta/app/theme';

/** controls.css has the same height. */
const ROW_HEIGHT = 36;
const HOURS_PER_PERIOD = 12;
const KEY_STEPS: Partial<Record<string, number>> = {ArrowUp: 1, ArrowDown: -1};

const padNumber = (value: number) => String(value).padStart(2, '0');

const MINUTE_LABELS = Array.from({length: 60}, (_, minute) => padNumber(minute));
const DAY_HOUR_LABELS = Array.from({length: 24}, (_, hour) => padNumber(hour));
const PERIOD_HOUR_LABELS = Array.from({length: HOURS_PER_PERIOD}, (_, hour) => String(hour || HOURS_PER_PERIOD));
const PERIOD_LABELS = ['AM', 'PM'];

interface WheelProps {
  label: string;
  rowLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Wheel({label, rowLabels, selectedIndex, onSelect}: WheelProps): ReactElement {
  const {colors} = useTheme();
  const wheelRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => void wheelRef.current?.scrollTo({top: selectedIndex * ROW_HEIGHT}), [selectedIndex]);

  const selectRow = useCallback((index: number) => onSelect(Math.min(Math.max(index, 0), rowLabels.length - 1)), [onSelect, rowLabels]);
  const handleScrollEnd = useCallback(({currentTarget}: UIEvent) => selectRow(Math.round(currentTarget.scrollTop / ROW_HEIGHT)), [selectRow]);
  const handleRowClick = useCallback(({currentTarget}: MouseEvent<HTMLElement>) => selectRow(Number(currentTarget.dataset.index)), [selectRow]);
  const handleKeyDown = useCallback(
    (event: KeyboardEvent) => {
      const step = KEY_STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      selectRow(selectedIndex + step);
    },
    [selectedIndex, selectRow],
  );

  return (
    <div
      ref={wheelRef}
      className="time-wheel"
      role="spinbutton"
      tabIndex={0}
      aria-label={label}
      aria-valuenow={selectedIndex}
      aria-valuetext={rowLabels[selectedIndex]}
      // eslint-disable-next-line react/no-unknown-property -- React 19 supports it.
      onScrollEnd={handleScrollEnd}
      onKeyDown={handleKeyDown}
      style={{fontFamily: FONT_FAMILIES.regular}}>
      {rowLabels.map((rowLabel, index) => (
        <div key={rowLabel} data-index={index} onClick={handleRowClick} style={{color: index === selectedIndex ? colors.text : colors.textSecondary}}>
          {rowLabel}
        </div>
      ))}
    </div>
  );
}

export function BrowserTimePicker({time, uses24HourClock, onChange}: TimePickerProps): ReactElement {
  const [hour, minute] = time.split(':').map(Number);
  const periodIndex = uses24HourClock ? 0 : Math.floor(hour / HOURS_PER_PERIOD);
  const hourIndex = hour - periodIndex * HOURS_PER_PERIOD;

  const setHour = useCallback((newHour: number) => onChange(`${padNumber(newHour)}:${padNumber(minute)}`), [minute, onChange]);
  const selectHour = useCallback((index: number) => setHour(periodIndex * HOURS_PER_PERIOD + index), [periodIndex, setHour]);
  const selectPeriod = useCallback((index: number) => setHour(index * HOURS_PER_PERIOD + hourIndex), [hourIndex, setHour]);
  const selectMinute = useCallback((index: number) => onChange(`${padNumber(hour)}:${padNumber(index)}`), [hour, onChange]);

  return (
    <Row justify="center">
      <Box height={ROW_HEIGHT} radius="full" background="page" style={{position: 'absolute', left: 0, right: 0}} />
      <Wheel label="Hour" rowLabels={uses24HourClock ? DAY_HOUR_LABELS : PERIOD_HOUR_LABELS} selectedIndex={hourIndex} onSelect={selectHour} />
      <Wheel label="Minute" rowLabels={MINUTE_LABELS} selectedIndex={minute} onSelect={selectMinute} />
      {!uses24HourClock && <Wheel label="AM or PM" rowLabels={PERIOD_LABELS} selectedIndex={periodIndex} onSelect={selectPeriod} />}
    </Row>
  );
}
