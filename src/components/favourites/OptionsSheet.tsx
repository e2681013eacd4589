import Eye from 'lucide-react-native/icons/eye';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Section, Sheet, showUndoToast, TextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/utils/text';

import type { FavouriteActions } from './FavouriteCard';

function RenameForm({
  initialName,
  onSave,
}: {
  initialName: string;
  onSave: (name: string) => void;
}): ReactNode {
  const { t } = useTranslation(['favourites', 'common']);
  const [name, setName] = useState(initialName);
  const isValid = name.trim() !== '';
  const save = () => isValid && onSave(name);
  return (
    <>
      <TextField
        label={t('name')}
        value={name}
        error={isValid ? undefined : t('nameRequired')}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setName}
        onSubmitEditing={save}
        enterKeyHint="done"
        selectTextOnFocus
        autoFocus
      />
      <Button label={t('common:actions.save')} disabled={!isValid} onPress={save} />
    </>
  );
}

export function OptionsSheet({
  actions,
  onClose,
}: {
  actions: FavouriteActions;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['favourites', 'common']);
  const [isRenaming, setIsRenaming] = useState(false);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  function deleteWithUndo(): void {
    actions.setDeleted(true);
    showUndoToast(t('deleted', { name: actions.name }), () => actions.setDeleted(false));
  }

  const { changeAddress } = actions;
  return (
    <Sheet visible title={isRenaming ? t('rename') : actions.name} onClose={onClose}>
      {isRenaming ? (
        <RenameForm
          initialName={actions.name}
          onSave={(name) => closeAndRun(() => actions.rename(name))}
        />
      ) : (
        <Section>
          <ListRow
            icon={Navigation}
            title={t('navigate')}
            trailing={null}
            onPress={() => closeAndRun(actions.navigate)}
          />
          <ListRow
            icon={Eye}
            title={t('open')}
            trailing={null}
            onPress={() => closeAndRun(actions.open)}
          />
          <ListRow
            icon={Pencil}
            title={t('rename')}
            trailing={null}
            onPress={() => setIsRenaming(true)}
          />
          {changeAddress && (
            <ListRow
              icon={MapPinPen}
              title={t('changeAddress')}
              trailing={null}
              onPress={() => closeAndRun(changeAddress)}
            />
          )}
          <ListRow
            icon={Trash2}
            title={t('common:actions.delete')}
            destructive
            onPress={() => closeAndRun(deleteWithUndo)}
          />
        </Section>
      )}
    </Sheet>
  );
}
