import { hashKey } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, showToast, TextField } from '@/components/ui';
import type { RouteRequest } from '@/services/routing';
import { setSavedRouteId } from '@/store/routeDraftStore';
import { saveRoute } from '@/store/savedRoutesStore';
import { MAX_NAME_LENGTH, truncateName } from '@/utils/text';

import { useEditedRoute } from '../useEditedRoute';

/** "Konstanz – Lindau": the last part of a label is its town. */
function suggestName({ stops }: RouteRequest): string {
  const [start = '', destination = ''] = [stops[0]?.label, stops[stops.length - 1]?.label];
  const [startTown, destinationTown] = [start, destination].map(
    (label) => /, (\D+)$/.exec(label)?.[1] ?? label,
  );
  const name =
    startTown === destinationTown
      ? `${start} – ${destination}`
      : `${startTown} – ${destinationTown}`;
  return truncateName(name);
}

export function SaveRouteButton({ request }: { request: RouteRequest }): ReactNode {
  const { t } = useTranslation(['routing', 'common']);
  const editedRoute = useEditedRoute();
  /** Null while the sheet is closed. */
  const [name, setName] = useState<string | null>(null);
  const trimmedName = name?.trim();
  const isSaved =
    editedRoute !== undefined && hashKey([editedRoute.request]) === hashKey([request]);

  function submitRoute(routeId?: string): void {
    if (!trimmedName) return;
    setSavedRouteId(saveRoute({ id: routeId, name: trimmedName, request }).id);
    setName(null);
    showToast(t('save.done'));
  }

  return (
    <>
      <Button
        icon={isSaved ? BookmarkCheck : Bookmark}
        label={isSaved ? t('options.saved') : t('common:actions.save')}
        variant="secondary"
        onPress={() => setName(editedRoute?.name ?? suggestName(request))}
      />
      <Sheet visible={name !== null} onClose={() => setName(null)} title={t('save.title')}>
        <TextField
          label={t('save.name')}
          defaultValue={name ?? ''}
          maxLength={MAX_NAME_LENGTH}
          selectTextOnFocus
          error={trimmedName ? undefined : t('save.nameRequired')}
          onChangeText={setName}
          onSubmitEditing={() => submitRoute(editedRoute?.id)}
        />
        <View className="gap-2">
          <Button
            label={t(editedRoute ? 'save.update' : 'save.title')}
            disabled={!trimmedName}
            onPress={() => submitRoute(editedRoute?.id)}
          />
          {editedRoute && (
            <Button
              label={t('save.asNew')}
              variant="neutral"
              disabled={!trimmedName}
              onPress={() => submitRoute()}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}
