import { useRef } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { typography } from '@/design/typography';
import type { DateTimePickerProps } from '@/platform/services';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue() {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <Dialog title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode === 'datetime' ? 'datetime-local' : mode}
        aria-label={mode === 'date' ? 'Selected date' : 'Selected time'}
        defaultValue={initialValue}
        min={minimumDate}
        max={maximumDate}
        style={{
          marginBlock: spacing.sm,
          padding: spacing.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.lg,
          background: colors.surfaceMuted,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.heading.fontFamily,
          fontSize: typography.heading.fontSize,
        }}
      />
      <Button label="Done" onPress={confirmValue} />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </Dialog>
  );
}
