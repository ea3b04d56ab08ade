import { type PropsWithChildren, useState } from 'react';

import { cleanName, isNameTaken, MAX_NAME_LENGTH, validateName } from './placeName';
import { useI18n } from '../../hooks/useI18n';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

interface Props {
  title: string;
  saveLabel: string;
  initialName: string;
  /** The names of the other saved places. */
  takenNames: string[];
  autoFocus?: boolean;
  onSave(name: string): void;
  onClose(): void;
}

/** The form for a place's name, below `children`. The first request to close it with an edited name asks instead. */
export function PlaceNameSheet({
  title,
  saveLabel,
  initialName,
  takenNames,
  autoFocus,
  onSave,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useI18n();
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const name = cleanName(text);
  const nameError = validateName(name, takenNames);
  const suggestions = [t('places.name.home'), t('places.name.work')].filter(
    (suggestion) => !isNameTaken(suggestion, takenNames),
  );

  function changeText(newText: string) {
    setText(newText);
    setIsConfirmingClose(false);
  }

  function submitName() {
    setIsSubmitted(true);
    if (!nameError) onSave(name);
  }

  function requestClose() {
    if (name === initialName || name === '' || isConfirmingClose) onClose();
    else setIsConfirmingClose(true);
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      {isConfirmingClose && (
        <Banner
          tone="warning"
          icon="edit"
          title={t('places.name.unsaved')}
          action={<Button variant="secondary" label={t('places.name.discard')} onPress={onClose} />}
        />
      )}
      {children}
      <TextField
        label={t('places.name.label')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitName}
        error={isSubmitted && nameError ? t(`places.name.errors.${nameError}`, { max: MAX_NAME_LENGTH }) : undefined}
        autoFocus={autoFocus}
        autoCapitalize="words"
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
      />
      {suggestions.length > 0 && (
        <Row wrap role="radiogroup" aria-label={t('places.name.suggestions')}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              checked={suggestion === name}
              onPress={() => changeText(suggestion)}
            />
          ))}
        </Row>
      )}
      <Button label={saveLabel} onPress={submitName} />
    </Sheet>
  );
}
