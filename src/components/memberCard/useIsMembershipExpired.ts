import { useNow } from '@/hooks/useNow';
import type { MemberCard } from '@/store/sessionStore';

/** A membership is valid through the whole of its last day, in the device's time zone. */
export function useIsMembershipExpired({ validUntil }: MemberCard): boolean {
  return useNow() > new Date(`${validUntil}T23:59:59`).getTime();
}
