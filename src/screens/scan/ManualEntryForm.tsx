import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAppDispatch } from '../../hooks/useAppStore';
import { parseTypedBarcode } from '../../store/products/productThunks';
import { TEXT_VARIANTS } from '../../theme/typography';

interface Props {
  autoFocus?: boolean;
  /** Receives the normalised product key. */
  onSubmit: (barcode: string) => void;
}

// A browser's own autofocus scrolls the sheet's container to the field while the sheet is still off screen.
const AUTO_FOCUS_PROPS = Platform.select<object>({
  web: { ref: (input: HTMLInputElement | null) => input?.focus({ preventScroll: true }) },
  default: { autoFocus: true },
});

export function ManualEntryForm({ autoFocus, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsInvalid(false);
  }

  function submitText(): void {
    const barcode = dispatch(parseTypedBarcode(text));
    setIsInvalid(barcode === undefined);
    if (barcode === undefined) return;
    onSubmit(barcode);
    setText('');
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        label={t('scan.manual.label')}
        hint={t('scan.manual.hint')}
        error={isInvalid ? t('scan.manual.invalid') : undefined}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        {...(autoFocus && AUTO_FOCUS_PROPS)}
        autoComplete="off"
        inputMode="numeric"
        style={styles.input}
      />
      <Button label={t('scan.manual.submit')} onPress={submitText} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: TEXT_VARIANTS.code.fontFamily, fontSize: TEXT_VARIANTS.title.fontSize, letterSpacing: 1 },
});
