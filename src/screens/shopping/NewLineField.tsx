import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { addShoppingLine } from '../../store/shopping/shoppingThunks';
import { parseLineText, type ShoppingEntry } from '../../utils/shoppingList';

interface Props {
  entries: readonly ShoppingEntry[];
}

export function NewLineField({ entries }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const hasText = text.trim() !== '';
  const { discardDialog } = useDiscardGuard(hasText);

  function changeText(value: string): void {
    setText(value);
    setError(undefined);
  }

  function submitLine(): void {
    const result = parseLineText(text, entries);
    if (result.kind === 'invalid') return setError(t(`shopping.errors.${result.error}`, { max: MAX_NAME_LENGTH }));
    dispatch(addShoppingLine(result.text));
    changeText('');
  }

  return (
    <Card>
      <TextField
        label={t('shopping.newLine')}
        placeholder={t('shopping.newLineExample')}
        value={text}
        error={error}
        enterKeyHint="done"
        // react-native-web ignores submitBehavior.
        blurOnSubmit={false}
        onChangeText={changeText}
        onSubmitEditing={submitLine}
      />
      {hasText && <Button isCompact icon="add" label={t('shopping.add')} onPress={submitLine} />}
      {discardDialog}
    </Card>
  );
}
