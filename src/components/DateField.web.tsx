import { useEffect, useRef, useState, type ReactElement, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { INPUT_FONT_SIZE } from '../theme/fontScale';
import { RADII } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { TYPED_YEAR_RANGE } from '../utils/calendarDate';
import { DateFieldFrame, type DateFieldProps } from './DateFieldFrame';

/** The browser's date input. It is uncontrolled, because assigning its value erases a partly typed date. */
export function DateField({ label, hint, error, value, onChange, onInvalidInput }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isInvalid, setIsInvalid] = useState(false);

  useEffect(() => {
    const input = inputRef.current;
    if (!input || (value === undefined && !input.validity.valid)) return;
    if (input.value !== (value ?? '')) input.value = value ?? '';
    setIsInvalid(input.validity.badInput);
  }, [value]);

  function reportInput({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    if (!input.validity.valid) return onInvalidInput?.();
    setIsInvalid(false);
    if (input.value !== value) onChange(input.value || undefined);
  }

  function clearInput(): void {
    if (inputRef.current) inputRef.current.value = '';
    setIsInvalid(false);
    onChange(undefined);
  }

  return (
    <DateFieldFrame
      label={label}
      hint={hint}
      error={error ?? (isInvalid ? t('inventory.errors.date', TYPED_YEAR_RANGE) : undefined)}
      onClear={value || isInvalid ? clearInput : undefined}
    >
      <input
        ref={inputRef}
        type="date"
        aria-label={label}
        aria-invalid={isInvalid || error !== undefined}
        min={`${TYPED_YEAR_RANGE.min}-01-01`}
        max={`${TYPED_YEAR_RANGE.max}-12-31`}
        onChange={reportInput}
        // A partial date has the value '', so typing it into an empty field fires no change event.
        onKeyUp={reportInput}
        onBlur={(event) => setIsInvalid(!event.currentTarget.validity.valid)}
        style={{ ...INPUT_STYLE, color: value ? palette.textPrimary : palette.textSecondary }}
      />
    </DateFieldFrame>
  );
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  padding: '0 14px',
  border: 0,
  borderRadius: RADII.input,
  background: 'transparent',
  font: `${INPUT_FONT_SIZE}px system-ui, sans-serif`,
};
