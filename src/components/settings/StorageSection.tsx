import { useQueryClient } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, Section, showToast } from '@/components/ui';

export function StorageSection(): ReactNode {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearCache(): void {
    // The persister writes the emptied cache over the stored one.
    void queryClient.resetQueries();
    setIsConfirming(false);
    showToast(t('cache.done'));
  }

  return (
    <>
      <Section title={t('sections.storage')}>
        <ListRow
          icon={Eraser}
          title={t('cache.title')}
          subtitle={t('cache.description')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      <ConfirmSheet
        visible={isConfirming}
        title={t('cache.question')}
        message={t('cache.message')}
        confirmLabel={t('cache.title')}
        onConfirm={clearCache}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
