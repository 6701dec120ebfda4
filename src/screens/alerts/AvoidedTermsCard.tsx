import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { WrapRow } from '../../components/WrapRow';
import { MAX_AVOIDED_TERM_COUNT, MAX_AVOIDED_TERM_LENGTH } from '../../config/limits';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { addAvoidedTerms, type AvoidedTermError } from '../../scoring/allergens/addAvoidedTerms';
import { settingsChanged } from '../../store/settings/settingsSlice';

export function AvoidedTermsCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const terms = useAppSelector((state) => state.settings.avoidedTerms);
  const [input, setInput] = useState('');
  const [error, setError] = useState<AvoidedTermError>();
  const { discardDialog } = useDiscardGuard(input.trim() !== '');

  function submitInput(): void {
    const result = addAvoidedTerms(terms, input);
    if (result.kind === 'rejected') return setError(result.error);
    dispatch(settingsChanged({ avoidedTerms: result.terms }));
    setInput('');
    setError(undefined);
  }

  return (
    <Card title={t('alerts.settings.termsTitle')}>
      {terms.length > 0 && (
        <WrapRow style={styles.chips}>
          {terms.map((term) => (
            <Chip
              key={term}
              icon="close"
              label={term}
              accessibilityLabel={t('alerts.settings.remove', { term })}
              onPress={() => dispatch(settingsChanged({ avoidedTerms: terms.filter((other) => other !== term) }))}
            />
          ))}
        </WrapRow>
      )}
      <TextField
        label={t('alerts.settings.termLabel')}
        hint={t('alerts.settings.termHint')}
        error={
          error &&
          t(`alerts.settings.errors.${error}`, { maxLength: MAX_AVOIDED_TERM_LENGTH, maxCount: MAX_AVOIDED_TERM_COUNT })
        }
        autoCapitalize="none"
        enterKeyHint="done"
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitInput}
      />
      <Button variant="secondary" icon="add" label={t('alerts.settings.add')} onPress={submitInput} />
      {discardDialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
