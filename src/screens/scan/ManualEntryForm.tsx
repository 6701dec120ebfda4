import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { TEXT_VARIANTS } from '../../theme/typography';
import { parseBarcode } from '../../utils/barcode';

interface Props {
  autoFocus?: boolean;
  /** Receives the normalised product key. */
  onSubmit: (barcode: string) => void;
}

export function ManualEntryForm({ autoFocus, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsInvalid(false);
  }

  function submitText(): void {
    const barcode = parseBarcode(text);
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
        autoFocus={autoFocus}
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
