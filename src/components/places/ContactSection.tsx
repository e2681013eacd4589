import * as Clipboard from 'expo-clipboard';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow, Section, showErrorToast, showToast } from '@/components/ui';
import {
  buildEmailUrl,
  buildPhoneUrl,
  buildWebsiteUrl,
  formatWebsiteHost,
} from '@/utils/contactUrls';

const channels = [
  { name: 'phone', icon: Phone, buildUrl: buildPhoneUrl },
  { name: 'email', icon: Mail, buildUrl: buildEmailUrl },
  { name: 'website', icon: Globe, buildUrl: buildWebsiteUrl },
] as const;

type Contacts = Record<(typeof channels)[number]['name'], string | null>;

/** One row per known contact detail, which opens the dialler, the mail app or the browser. */
export function ContactSection({ contacts }: { contacts: Contacts }): ReactNode {
  const { t } = useTranslation('contact');

  // A tablet has no dialler, and a phone may have no mail account.
  function offerCopy(value: string): void {
    showToast(t('noApp'), {
      label: t('copy'),
      onPress: () => Clipboard.setStringAsync(value).catch(showErrorToast),
    });
  }

  const rows = channels.flatMap(({ name, icon, buildUrl }) => {
    const value = contacts[name];
    if (!value) return [];
    return (
      <ListRow
        key={name}
        icon={icon}
        title={t(name)}
        subtitle={name === 'website' ? formatWebsiteHost(value) : value}
        onPress={() => Linking.openURL(buildUrl(value)).catch(() => offerCopy(value))}
      />
    );
  });
  return rows.length > 0 && <Section title={t('title')}>{rows}</Section>;
}
