import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/inputs/TextField';
import { Dialog } from '@/components/modals/Dialog';
import { MAX_NAME_LENGTH, nameLength, nameProblem } from '@/utils/tours/tour';

type NameDialogProps = {
  title: string;
  name: string;
  saveLabel?: string;
  /** Off where the keyboard would hide something that must be read first. */
  opensKeyboard?: boolean;
  onChangeName(name: string): void;
  /** Called with a valid name only. If it rejects, the dialog says so and keeps what was typed. */
  onSave(): Promise<void>;
  onCancel(): void;
  /** Shown under the field. */
  children?: ReactNode;
};

const SAVE_FAILED = 'The tour could not be saved. Free some storage and try again.';

export function NameDialog({
  title,
  name,
  saveLabel = 'Save',
  opensKeyboard = true,
  onChangeName,
  onSave,
  onCancel,
  children,
}: NameDialogProps): ReactNode {
  const [hasTried, setHasTried] = useState(false);
  const saving = useMutation({ mutationFn: onSave, gcTime: 0 });
  const problem = nameProblem(name);
  // An empty field is no mistake until the user tries to save it.
  const shownProblem = hasTried || nameLength(name) > 0 ? problem : null;

  function save(): void {
    setHasTried(true);
    if (problem === null && !saving.isPending) saving.mutate();
  }

  return (
    <Dialog
      title={title}
      confirm={{ label: saveLabel, onPress: save, disabled: saving.isPending }}
      onCancel={onCancel}
    >
      <TextField
        label="Tour name"
        value={name}
        counter={`${nameLength(name)} / ${MAX_NAME_LENGTH}`}
        error={shownProblem ?? (saving.isError ? SAVE_FAILED : null)}
        autoFocus={opensKeyboard}
        returnKeyType="done"
        onChangeText={onChangeName}
        onSubmitEditing={save}
      />
      {children}
    </Dialog>
  );
}
