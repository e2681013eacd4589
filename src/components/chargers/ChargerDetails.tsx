import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChargeStation, ChargeStationDetail } from '@/api/chargers';
import { DataCredits } from '@/components/places/DataCredits';
import { OpeningHours } from '@/components/places/OpeningHours';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import { Badge, Section, Text } from '@/components/ui';

import { ConnectorList } from './ConnectorList';
import { paymentMethods } from './paymentMethods';

type Station = ChargeStation | ChargeStationDetail;

function Field({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1 px-4 py-3">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

function PaymentSection({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation('chargers');
  const accepted = paymentMethods.filter(({ method }) => station.paymentMethods.includes(method));
  const cost =
    station.usageCost ?? (station.paymentMethods.includes('FREE') ? t('payments.FREE') : null);
  return (
    <Section title={t('sheet.payment')}>
      {station.operator ? (
        <Field label={t('sheet.operator')}>
          <Text>{station.operator}</Text>
        </Field>
      ) : null}
      <Field label={t('sheet.cost')}>
        <Text color={cost ? 'text' : 'secondary'}>{cost ?? t('sheet.notPublished')}</Text>
      </Field>
      <Field label={t('filters.payment')}>
        {accepted.length > 0 ? (
          <View className="flex-row flex-wrap gap-1.5 pt-0.5">
            {accepted.map(({ method, icon }) => (
              <Badge key={method} label={t(`payments.${method}`)} icon={icon} color="text" />
            ))}
          </View>
        ) : (
          <Text color="secondary">{t('sheet.notPublished')}</Text>
        )}
      </Field>
    </Section>
  );
}

export function ChargerPreview({ item: station }: { item: Station }): ReactNode {
  return (
    <>
      <ConnectorList station={station} />
      <PaymentSection station={station} />
    </>
  );
}

export function ChargerDetails({ detail: station }: { detail: ChargeStationDetail }): ReactNode {
  return (
    <>
      <View className="gap-2.5">
        {station.openStatus.state !== 'UNKNOWN' && <OpenStatusText status={station.openStatus} />}
        <ConnectorList station={station} />
      </View>
      <PaymentSection station={station} />
      <OpeningHours days={station.weeklyHours} />
      <DataCredits updatedAt={station.updatedAt ?? undefined} attributions={station.attributions} />
    </>
  );
}
