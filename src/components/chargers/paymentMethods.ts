import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Nfc from 'lucide-react-native/icons/nfc';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WalletCards from 'lucide-react-native/icons/wallet-cards';

import type { PaymentMethod } from '@/api/chargers';

/** Every payment method, in display order. */
export const paymentMethods: { method: PaymentMethod; icon: LucideIcon }[] = [
  { method: 'CREDIT_CARD', icon: CreditCard },
  { method: 'DEBIT_CARD', icon: WalletCards },
  { method: 'RFID_CARD', icon: Nfc },
  { method: 'APP', icon: Smartphone },
  { method: 'PLUG_AND_CHARGE', icon: PlugZap },
  { method: 'CASH', icon: Banknote },
  { method: 'FREE', icon: Gift },
];
